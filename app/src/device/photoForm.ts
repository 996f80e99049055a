/** React Native's FormData streams a file from its address, which the DOM's types do not know. */
export async function photoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // The server tells the format from the file's first bytes.
  form.append('file', { uri, name: 'photo', type: 'application/octet-stream' } as unknown as Blob);
  return form;
}
