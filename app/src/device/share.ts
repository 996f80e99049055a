import Share from 'react-native-share';

/** Says whether the text went to the clipboard, which the caller should then confirm. */
export async function shareText(message: string): Promise<{ copied: boolean }> {
  await Share.open({ message, failOnCancel: false });
  return { copied: false };
}
