import {useJournal} from '../controls';
import {doctorsByName} from '../journal/visits';

export const useDoctors = () => useJournal(['doctors'], doctorsByName);
