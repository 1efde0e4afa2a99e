import {Board, Card, List, Screen, useWording} from '../controls';

const SECTIONS = {
  forTheDoctor: [
    {code: 'history', route: 'History', icon: 'chart-line'},
    {code: 'doctorMode', route: 'DoctorMode', icon: 'stethoscope'},
    {code: 'report', route: 'ReportBuilder', icon: 'file-pdf-box'},
  ],
  visits: [
    {code: 'appointments', route: 'Appointments', icon: 'calendar-clock'},
    {code: 'results', route: 'Results', icon: 'clipboard-text-outline'},
    {code: 'documents', route: 'Documents', icon: 'file-document-outline'},
    {code: 'doctors', route: 'Doctors', icon: 'doctor'},
  ],
  forYou: [
    {code: 'games', route: 'Games', icon: 'puzzle-outline'},
    {code: 'info', route: 'Info', icon: 'information-outline'},
    {code: 'settings', route: 'Settings', icon: 'cog-outline'},
  ],
};

export function MoreScreen({navigation}) {
  const {t} = useWording();
  return (
    <Screen isTab title={t('tab.more')}>
      {Object.entries(SECTIONS).map(([section, items]) => (
        <Board key={section} title={t(`more.${section}`)}>
          <List>
            {items.map(({code, route, icon}) => (
              <Card
                key={code}
                icon={icon}
                title={t(`more.${code}`)}
                onPress={() => navigation.navigate(route)}
                testID={`more.${code}`}
              />
            ))}
          </List>
        </Board>
      ))}
    </Screen>
  );
}
