import {RecordCard} from '../controls';
import {BodyThumbnail} from './BodyFigure';
import {MarkLine} from './DoctorAdvice';

/** A symptom or one of its updates, with its small map. */
export const SymptomCard = ({record, ...card}) => (
  <RecordCard
    record={record}
    icon="pulse"
    picture={record.regions.length > 0 ? <BodyThumbnail regions={record.regions} /> : null}
    extra={<MarkLine observation={record} />}
    {...card}
  />
);
