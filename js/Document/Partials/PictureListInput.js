import {useState} from 'react';
import {Button, Column, Sheet, Text, Tile, TileGrid, useAsk, useServices, useWording} from '../../controls';
import {StoredPicture} from '../StoredPicture';
import {CameraSheet} from './CameraSheet';
import {Cropper} from './Cropper';
import {PictureNotice} from './PictureNotice';
import {PictureSheet} from './PictureSheet';
import {usePictureList} from './usePictureList';

const THUMBNAIL = 88;

/** Up to `limit` pictures, from the camera or the photo library. `noun` is 'page' or 'photo'. */
export function PictureListInput({value, onChange, limit, noun, testID}) {
  const {t} = useWording();
  const {camera} = useServices().device;
  const ask = useAsk();
  const {notice, setNotice, add, addFromLibrary, stopAdding, remove} = usePictureList({value, onChange, limit});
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

  const actions = [
    {code: 'crop', icon: 'crop', onPress: () => go({...step, sheet: 'crop'})},
    camera.isAvailable && {code: 'retake', icon: 'camera-retake-outline', onPress: () => openCamera(step.name)},
    step.isFresh && hasRoom && {code: 'acceptAndNext', onPress: () => openCamera()},
    step.isFresh
      ? {code: 'accept', look: 'primary', onPress: () => go({})}
      : {code: 'remove', look: 'danger', icon: 'delete-outline', onPress: askToRemove},
  ].filter(Boolean);
  const turn = by => go({sheet: 'picture', name: value.at((value.indexOf(step.name) + by) % value.length)});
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
      {!step.sheet && <PictureNotice notice={notice} />}
      {/* This covers Save, which would otherwise leave out the pages that are still being read. */}
      {stopAdding && (
        <Sheet title={t('picture.adding')} onClose={stopAdding}>
          <Text>{t('picture.addingHint')}</Text>
        </Sheet>
      )}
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
          onTurn={value.length > 1 && !step.isFresh ? turn : undefined}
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
