import { deleteApp, getApps } from 'firebase/app';

import { firestore } from './adminAccess';

export async function closeConnections(): Promise<void> {
  await Promise.all([...getApps().map(deleteApp), firestore.terminate()]);
}
