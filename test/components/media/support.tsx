import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import MediaPicker from '../../../src/components/media/MediaPicker';
import type { LocalMedia } from '../../../src/types/media';
import { createFakeServices } from '../../fakes/services';
import { createLocalMedia } from '../../support/factories';
import { renderInScreen } from '../../support/renderInScreen';
import { pressElement } from '../../support/userActions';

/** `state` follows what the picker reports. */
export function renderMediaPicker(initialFields: Partial<LocalMedia>[] = []) {
  const services = createFakeServices();
  const state = {
    media: initialFields.map(fields => createLocalMedia(services, fields)),
    isBusy: false,
  };

  function ControlledPicker() {
    const [media, setMedia] = useState(state.media);
    state.media = media;
    return (
      <MediaPicker
        media={media}
        onChange={setMedia}
        onBusyChange={isBusy => (state.isBusy = isBusy)}
      />
    );
  }

  renderInScreen(<ControlledPicker />, services);
  return { services, state };
}

export async function selectKind(name: string) {
  await pressElement(screen.getByRole('radio', { name }));
}
