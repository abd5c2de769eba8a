import { FileSystem } from 'react-native-file-access';

export async function removeIfThere(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}
