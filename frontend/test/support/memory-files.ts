/** `lib/files` on a map of paths and bytes. */
export const memoryFiles = (files: Map<string, Buffer>) => ({
  sizeOf: async (path) => files.get(path)?.length ?? null,
  readText: async (path) => files.get(path)!.toString(),
  writeText: async (path, text) => void files.set(path, Buffer.from(text)),
  appendBytes: async (path, offset, bytes) =>
    void files.set(
      path,
      Buffer.concat([...(offset ? [files.get(path)!] : []), Buffer.from(bytes)]),
    ),
  removeFile: async (path) => void files.delete(path),
  listFiles: async (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`)),
});
