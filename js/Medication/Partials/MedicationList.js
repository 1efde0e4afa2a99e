import {Card, List, Text, useWording} from '../../controls';
import {detailInWords, medicationInWords} from '../../journal/doses/wording';
import {currentCourseInWords} from '../../journal/kinds/therapyCourse';

// A schedule is never cut short, so it is no card's `text`.
const Entry = ({text, ...card}) => <Card extra={text && <Text>{text}</Text>} {...card} />;

/** Medications and courses, with none of their notes. With `navigation`, each opens its own screen. */
export function MedicationList({medications = [], courses, navigation}) {
  const wording = useWording();
  const opening = (route, id, testID) =>
    navigation ? {onPress: () => navigation.navigate(route, {id}), testID} : {testID: 'medication.current'};
  return (
    <List>
      {medications.map(one => (
        <Entry
          key={one.id}
          icon="pill"
          {...medicationInWords(one, wording)}
          detail={detailInWords(one, wording, '\n')}
          {...opening('Medication', one.id, 'medication.row')}
        />
      ))}
      {courses.map(one => (
        <Entry
          key={one.id}
          icon="iv-bag"
          {...currentCourseInWords(one, wording)}
          {...opening('CourseEditor', one.id, 'course.row')}
        />
      ))}
    </List>
  );
}

export const isEmptyList = ({medications = [], courses}) => medications.length + courses.length === 0;
