export interface Point {
  x: number;
  y: number;
}

/** The corners are in image pixels. They are named relative to the text, which may be rotated. */
export interface RecognizedLine {
  text: string;
  topLeft: Point;
  topRight: Point;
  bottomLeft: Point;
}

export interface TextRecognizer {
  /** Runs on the device. Lines are ordered by text block, so a table is read column by column. */
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}
