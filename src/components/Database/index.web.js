import {openAsync} from '@op-engineering/op-sqlite';
import {connectionTo} from './connection';

export const storage = {
  open: async () => connectionTo(await openAsync({name: 'journal.sqlite'})),
};
