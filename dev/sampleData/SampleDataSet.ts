/** `extreme` has very long names and large amounts, for checking layouts. */
export type SampleDataSet = 'typical' | 'extreme';
