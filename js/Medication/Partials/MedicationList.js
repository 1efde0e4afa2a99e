import {Card, List, Text, useWording} from '../../controls';
import {detailInWords, medicationInWords} from '../../journal/doses/wording';
import {currentCourseInWords} from '../../journal/kinds/therapyCourse';
import {ShortList} from './ShortList';

// A schedule is never cut short, so it is no card's `text`.
const Entry = ({text, ...card}) => <Card extra={text && <Text>{text}</Text>} {...card} />;

function MedicationEntry({medication, ...card}) {
  const wording = useWording();
  return (
    <Entry
      icon="pill"
      {...medicationInWords(medication, wording)}
      detail={detailInWords(medication, wording, '\n')}
      {...card}
    />
  );
}

/** Medications and courses, with none of their notes. With `navigation`, each opens its own screen. */
export function MedicationList({medications = [], courses, navigation, isShort}) {
  const wording = useWording();
  const opening = (route, id, testID) =>
    navigation ? {onPress: () => navigation.navigate(route, {id}), testID} : {testID: 'medication.current'};
  const rows = [
    ...medications.map(one => (
      <MedicationEntry key={one.id} medication={one} {...opening('Medication', one.id, 'medication.row')} />
    )),
    ...courses.map(one => (
      <Entry
        key={one.id}
        icon="iv-bag"
        {...currentCourseInWords(one, wording)}
        {...opening('CourseEditor', one.id, 'course.row')}
      />
    )),
  ];
  return isShort ? <ShortList items={rows} rowOf={row => row} testID="medications" /> : <List>{rows}</List>;
}

export const isEmptyList = ({medications = [], courses}) => medications.length + courses.length === 0;
