import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../controls';

/**
 * Changes a field's list of pictures. Each is stored at once, so that the editor's draft can hold it. When the editor
 * closes, those that neither a record nor a draft holds are deleted.
 * `notice` is `{code, ...values}` if the last step did not go as planned; the codes are under `picture.notice`.
 */
export function usePictureList({value, onChange, limit}) {
  const {pictures, device} = useServices();
  const [notice, setNotice] = useState(null);
  // Reading pictures takes a while, and the list can change meanwhile.
  const latest = useRef(value);
  const seen = useRef(new Set());
  useEffect(() => {
    latest.current = value;
    value.forEach(name => seen.current.add(name));
  }, [value]);
  useEffect(() => {
    const names = seen.current;
    return () => void pictures.release([...names]);
  }, [pictures]);

  function change(names) {
    latest.current = names;
    onChange(names);
  }

  /** Gives the picture's name, or null if it could not be stored. */
  async function add(bytes, inPlaceOf) {
    const name = await pictures.add(bytes).catch(() => null);
    setNotice(name ? null : {code: 'notStored'});
    if (!name) return null;
    change(inPlaceOf ? latest.current.map(one => (one === inPlaceOf ? name : one)) : [...latest.current, name]);
    return name;
  }

  async function addFromLibrary() {
    const chosen = await device.pictures.pick(limit - value.length).catch(() => null);
    if (!chosen?.length) return setNotice({code: chosen ? 'cancelled' : 'libraryFailed'});
    const left = {notStored: 0, overLimit: 0, unreadable: 0};
    for (const read of chosen) {
      const bytes = await read().catch(() => null);
      if (!bytes) left.unreadable++;
      else if (latest.current.length >= limit) left.overLimit++;
      else if (!(await add(bytes))) left.notStored++;
    }
    const code = Object.keys(left).find(reason => left[reason] > 0);
    setNotice(code ? {code, count: left[code], max: limit} : null);
  }

  return {notice, setNotice, add, addFromLibrary, remove: name => change(value.filter(one => one !== name))};
}
