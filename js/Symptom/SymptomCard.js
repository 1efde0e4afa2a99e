import {RecordCard} from '../controls';
import {BodyThumbnail} from './BodyFigure';
import {AdviceLine} from './DoctorAdvice';

/** A symptom or one of its updates, with its small map. */
export const SymptomCard = ({record, ...card}) => (
  <RecordCard
    record={record}
    picture={<BodyThumbnail regions={record.regions} />}
    extra={record.isNewOrWorse && <AdviceLine />}
    {...card}
  />
);
