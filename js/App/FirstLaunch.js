import {RestoreButton} from '../Backup/RestoreButton';
import {Board, Button, Page, useServices, useSettings, useWording} from '../controls';
import {MedicalNotice} from '../Info/MedicalNotice';
import {LanguageTiles} from '../Settings/Partials/LanguageTiles';
import {NameInput, useName} from '../Settings/Partials/NameInput';
import {OptionalFeatures} from '../Settings/Partials/OptionalFeatures';
import {PrivacySummary} from '../Settings/Partials/PrivacySummary';
import {now} from '../utilities/moments';

function NoticePage() {
  const {t} = useWording();
  const {settings} = useServices();
  const accept = () => settings.set({noticeAcceptedAt: now()});
  return (
    <Page
      title={t('common.appName')}
      footer={<Button label={t('notice.accept')} onPress={accept} testID="notice.accept" />}>
      <MedicalNotice />
      <Board title={t('settings.language')}>
        <LanguageTiles />
      </Board>
    </Page>
  );
}

function WelcomePage() {
  const {t} = useWording();
  const {settings} = useServices();
  const name = useName();
  // An empty field that is emptied again is untouched, and shows the name that a restore or a sync brings.
  const typeName = typed => name.setTyped(typed.trim() || name.isStored ? typed : null);
  async function start() {
    if (await name.save()) await settings.set({welcomed: true});
  }
  return (
    <Page
      title={t('welcome.title')}
      footer={<Button label={t('welcome.start')} onPress={start} testID="welcome.start" />}>
      <PrivacySummary />
      <Board title={t('welcome.optional')}>
        <NameInput name={name} onChange={typeName} testID="welcome.name" />
        <OptionalFeatures />
      </Board>
      <RestoreButton />
    </Page>
  );
}

export const FirstLaunch = () => (useSettings().noticeAcceptedAt ? <WelcomePage /> : <NoticePage />);
