import { resolveFile } from "./device-file-system";

jest.mock("expo-file-system", () => ({ File: jest.fn((uri: string) => ({ uri })) }));
jest.mock("@/modules/file-storage", () => ({
  FileStorage: { getDocumentsDirectoryUri: () => "file:///drawings/" },
}));

test("a file URI escapes the characters that hide its extension from Android", () => {
  const file = resolveFile("documents/Mia's cat!.png");

  expect(file.uri).toBe("file:///drawings/Mia%27s%20cat%21.png");
});
