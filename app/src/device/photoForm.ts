/** React Native's FormData streams a file from its address, which the DOM's types do not know. */
export async function photoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}
