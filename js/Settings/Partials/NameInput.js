import {useState} from 'react';
import {Labelled, TextBox, useJournal, useServices, useWording} from '../../controls';
import {shortText} from '../../journal/fields';
import {PROFILE_ID} from '../../journal/kinds/profile';

/** The user's name as it is being typed. `save` resolves to whether the name is now as typed. */
export function useName() {
  const {journal} = useServices();
  const stored = useJournal(['profile'], reader => reader.get('profile', PROFILE_ID));
  const [typed, setTyped] = useState(null);
  const problem = shortText.safeParse(typed).error?.issues[0].message;
  async function save(name = typed) {
    if (!shortText.safeParse(name).success) return false;
    if (name !== null) await journal.save('profile', {name});
    return true;
  }
  return {value: typed ?? stored?.name ?? '', isStored: Boolean(stored?.name), setTyped, problem, save};
}

export function NameInput({name, onChange = name.setTyped, testID}) {
  const {t} = useWording();
  return (
    <Labelled label={t('settings.name')} hint={t('settings.nameHint')} problem={name.problem} testID={testID}>
      <TextBox
        label={t('settings.name')}
        value={name.value}
        onChange={onChange}
        invalid={Boolean(name.problem)}
        autoCapitalize="words"
        testID={testID}
      />
    </Labelled>
  );
}
