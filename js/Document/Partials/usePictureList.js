import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../controls';
import {storePdfPages} from '../../services/pdfPages';

/**
 * Changes a field's list of pictures. Each is stored at once, so that the editor's draft can hold it. When the editor
 * closes, those that neither a record nor a draft holds are deleted.
 * `adding` is `{stop, progress}` while the photo library or a PDF is being opened and read.
 * `notice` is `{code, ...values}` if the last step did not go as planned; the codes are under `picture.notice`.
 */
export function usePictureList({value, onChange, limit}) {
  const services = useServices();
  const {pictures, device} = services;
  const [notice, setNotice] = useState(null);
  const [adding, setAdding] = useState(null);
  const [progress, setProgress] = useState(null);
  // Pictures are added one by one, faster than the form shows them.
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

  useEffect(() => () => adding?.job.abort(), [adding]);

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

  /** Gives the notice for what was left out, if anything was. */
  async function addAll(chosen, signal) {
    const left = {notStored: 0, overLimit: 0, unreadable: 0};
    for (const read of chosen) {
      // Read even if it is not wanted, since that deletes the picker's copy.
      const bytes = await read().catch(() => null);
      if (signal.aborted) continue;
      if (!bytes) left.unreadable++;
      else if (latest.current.length >= limit) left.overLimit++;
      else if (!(await add(bytes))) left.notStored++;
    }
    const code = Object.keys(left).find(reason => left[reason] > 0);
    return code ? {code, count: left[code], max: limit} : null;
  }

  const fromLibrary = signal =>
    device.pictures.pick(limit - value.length).then(
      chosen => (chosen.length > 0 ? addAll(chosen, signal) : {code: 'cancelled'}),
      () => ({code: 'libraryFailed'}),
    );

  async function fromPdf(signal) {
    const room = limit - value.length;
    const {names, ...refusal} = await storePdfPages(services, {room, signal, onProgress: setProgress});
    if (!names) return {...refusal, max: limit, context: refusal.pages <= limit ? 'here' : undefined};
    if (signal.aborted) await pictures.release(names);
    else change([...latest.current, ...names]);
    return null;
  }

  async function addFrom(source, whenStopped) {
    const job = new AbortController();
    setAdding({job, whenStopped});
    const outcome = await source(job.signal);
    if (!job.signal.aborted) endAdding(outcome);
  }

  function endAdding(outcome) {
    setAdding(null);
    setProgress(null);
    setNotice(outcome);
  }

  function move(name, by) {
    const others = value.filter(one => one !== name);
    const place = value.indexOf(name) + by;
    change([...others.slice(0, place), name, ...others.slice(place)]);
  }

  return {
    notice,
    setNotice,
    add,
    addFromLibrary: () => void addFrom(fromLibrary, 'stopped'),
    addFromPdf: () => void addFrom(fromPdf, 'cancelled'),
    adding: adding && {progress, stop: () => endAdding({code: adding.whenStopped})},
    move,
    remove: name => change(value.filter(one => one !== name)),
  };
}
