import {useState} from 'react';
import {Button, Column, Sheet, Text, Tile, TileGrid, useAsk, useServices, useWording} from '../../controls';
import {ProgressBar} from '../../controls/ProgressBar';
import {StoredPicture} from '../StoredPicture';
import {CameraSheet} from './CameraSheet';
import {Cropper} from './Cropper';
import {PictureNotice} from './PictureNotice';
import {PictureSheet} from './PictureSheet';
import {usePictureList} from './usePictureList';

const THUMBNAIL = 88;

/** It covers Save, which would otherwise leave out the pages that are still being read. */
function AddingSheet({progress, stop}) {
  const {t} = useWording();
  return (
    <Sheet title={t('picture.adding')} onClose={stop}>
      {progress ? (
        <ProgressBar
          label={t('picture.readingPage', {number: progress.done + 1, pages: progress.total})}
          value={progress.done / progress.total}
        />
      ) : (
        <Text>{t('picture.addingHint')}</Text>
      )}
    </Sheet>
  );
}

/** Up to `limit` pictures, from the camera or the photo library. `noun` is 'photo', or 'page', which a PDF gives too. */
export function PictureListInput({value, onChange, limit, noun, testID}) {
  const {t} = useWording();
  const {camera, files, pictures} = useServices().device;
  const ask = useAsk();
  const {notice, setNotice, add, addFromLibrary, addFromPdf, adding, move, remove} = usePictureList({
    value,
    onChange,
    limit,
  });
  // `{sheet, name, isFresh}`: what is open, for which picture, and whether that has just been taken.
  const [step, setStep] = useState({});
  const hasRoom = value.length < limit;
  const titleOf = name => t(`picture.${noun}.name`, {number: value.indexOf(name) + 1});

  function go(next, code) {
    setStep(next);
    setNotice(code ? {code} : null);
  }

  async function openCamera(name) {
    const Viewfinder = await camera.open().catch(() => undefined);
    if (Viewfinder) go({sheet: 'camera', Viewfinder, name});
    else go({}, Viewfinder === null ? 'denied' : 'cameraFailed');
  }

  async function keep(bytes, isFresh) {
    const name = (await add(bytes, step.name)) ?? step.name;
    setStep(name ? {sheet: 'picture', name, isFresh} : {});
  }

  async function askToRemove() {
    setStep({});
    const answers = [{value: 'remove', label: t('picture.remove'), look: 'danger'}];
    if (await ask({title: t('picture.removeTitle'), text: titleOf(step.name), answers})) remove(step.name);
  }

  const rotate = () =>
    files
      .uri(step.name)
      .then(pictures.rotate)
      .then(
        bytes => keep(bytes, step.isFresh),
        () => setNotice({code: 'notRotated'}),
      );

  const isOneOfSeveral = value.length > 1 && !step.isFresh;
  const moveButton = (code, by, end) => ({code, disabled: step.name === end, onPress: () => move(step.name, by)});
  const actions = [
    {code: 'rotate', icon: 'rotate-right', onPress: rotate},
    {code: 'crop', icon: 'crop', onPress: () => go({...step, sheet: 'crop'})},
    isOneOfSeveral && moveButton('moveEarlier', -1, value[0]),
    isOneOfSeveral && moveButton('moveLater', 1, value.at(-1)),
    camera.isAvailable && {code: 'retake', icon: 'camera-retake-outline', onPress: () => openCamera(step.name)},
    step.isFresh && hasRoom && {code: 'acceptAndNext', onPress: () => openCamera()},
    step.isFresh
      ? {code: 'accept', look: 'primary', onPress: () => go({})}
      : {code: 'remove', look: 'danger', icon: 'delete-outline', onPress: askToRemove},
  ].filter(Boolean);
  const leaf = by => go({sheet: 'picture', name: value.at((value.indexOf(step.name) + by) % value.length)});
  const backToPicture = code => go({...step, sheet: 'picture'}, code);

  return (
    <Column>
      {value.length > 0 && (
        <TileGrid maxScale={1.3}>
          {value.map(name => (
            <Tile
              key={name}
              onPress={() => go({sheet: 'picture', name})}
              label={titleOf(name)}
              testID={`${testID}.picture`}>
              <StoredPicture name={name} size={THUMBNAIL} />
            </Tile>
          ))}
        </TileGrid>
      )}
      {hasRoom && camera.isAvailable && (
        <Button
          look="secondary"
          icon="camera-outline"
          label={t(`picture.${noun}.take`)}
          onPress={() => openCamera()}
          testID={`${testID}.take`}
        />
      )}
      {hasRoom && (
        <Button
          look="secondary"
          icon="image-outline"
          label={t('picture.choose')}
          onPress={addFromLibrary}
          testID={`${testID}.choose`}
        />
      )}
      {hasRoom && noun === 'page' && (
        <Button
          look="secondary"
          icon="file-pdf-box"
          label={t('picture.importPdf')}
          onPress={addFromPdf}
          testID="document.importPdf"
        />
      )}
      {!step.sheet && <PictureNotice notice={notice} />}
      {adding && <AddingSheet {...adding} />}
      {step.sheet === 'camera' && (
        <CameraSheet
          Viewfinder={step.Viewfinder}
          onCaptured={bytes => keep(bytes, true)}
          onFailed={() => go({}, 'cameraFailed')}
          onClose={() => go({}, 'cancelled')}
        />
      )}
      {step.sheet === 'picture' && (
        <PictureSheet
          name={step.name}
          title={titleOf(step.name)}
          notice={notice}
          onLeaf={isOneOfSeveral ? leaf : undefined}
          actions={actions}
          onClose={() => go({})}
        />
      )}
      {step.sheet === 'crop' && (
        <Cropper
          name={step.name}
          onDone={bytes => (bytes ? keep(bytes, step.isFresh) : backToPicture('cancelled'))}
          onFailed={() => backToPicture('notCropped')}
        />
      )}
    </Column>
  );
}
