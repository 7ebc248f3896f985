import {FakeDocuments} from './FakeDocuments';

export function createBackupServices() {
  return {documents: new FakeDocuments()};
}
