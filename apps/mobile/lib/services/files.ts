export interface FileServices {
  deleteAccountFiles(userId: string): Promise<void>;
}
