import { formatModifiedDate } from "./gallery-text";

const NOW_MS = new Date("2027-03-12T09:41").getTime();

test.each([
  ["2027-03-12T08:12", "Today, 8:12 AM"],
  ["2027-03-11T23:59", "Yesterday"],
  ["2027-03-08T12:00", "Monday"],
  ["2027-03-05T12:00", "Mar 5"],
  ["2027-03-14T12:00", "Mar 14"],
  ["2026-12-31T12:00", "Dec 31, 2026"],
])("%s is shown as %j", (localTime, expectedText) => {
  expect(formatModifiedDate(new Date(localTime).getTime(), NOW_MS)).toBe(expectedText);
});
