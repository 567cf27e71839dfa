import { createDeviceDiagnostics } from "./device-diagnostics";

const ENDPOINT_URL = "https://diagnostics.invalid/events";
const fetchMock = jest.spyOn(globalThis, "fetch");

beforeEach(() => fetchMock.mockReset().mockRejectedValue(new Error("offline")));

test("nothing is sent until diagnostics are enabled", () => {
  const diagnostics = createDeviceDiagnostics(ENDPOINT_URL);

  diagnostics.recordEvent({ code: "syncFailed" });
  diagnostics.setEnabled(true);

  expect(fetchMock).not.toHaveBeenCalled();
});

test("a build without an address sends nothing", () => {
  const diagnostics = createDeviceDiagnostics(undefined);
  diagnostics.setEnabled(true);

  diagnostics.recordEvent({ code: "syncFailed" });

  expect(fetchMock).not.toHaveBeenCalled();
});

test("an event is posted once, with no other data", () => {
  const diagnostics = createDeviceDiagnostics(ENDPOINT_URL);
  diagnostics.setEnabled(true);

  diagnostics.recordEvent({ code: "syncFailed" });

  expect(fetchMock.mock.calls).toMatchObject([[ENDPOINT_URL, { body: '{"code":"syncFailed"}' }]]);
});
