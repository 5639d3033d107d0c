import { groupRequestsByDate } from '@/utils/settings/groupRequestsByDate';

function createRequest(triggerTime: Date) {
  return { identifier: '', title: '', body: '', url: '', triggerAtMs: triggerTime.getTime() };
}

test('starts a new group at local midnight', () => {
  const firstRequest = createRequest(new Date(2027, 0, 8, 0, 0));
  const secondRequest = createRequest(new Date(2027, 0, 8, 23, 59));
  const thirdRequest = createRequest(new Date(2027, 0, 9, 0, 0));

  const groups = groupRequestsByDate([firstRequest, secondRequest, thirdRequest]);

  expect(groups).toEqual([
    { date: '2027-01-08', requests: [firstRequest, secondRequest] },
    { date: '2027-01-09', requests: [thirdRequest] },
  ]);
});
