import {fireEvent, screen} from '@testing-library/react-native';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';

import type {RenderOptions} from '../../../testing/renderOnTestPlatform';
import {renderScreen} from '../../../testing/renderScreen';
import {stubAcceptedUploads} from './reportFixtures';

export const DESCRIPTION = 'The lamp at the footbridge is off.';

/** Opens the Report tab in the town centre, with a server that accepts reports. */
export async function renderReportForm(options: RenderOptions = {}) {
  const context = await renderScreen('Report', undefined, {
    position: TOWN_CENTER,
    ...options,
  });
  stubAcceptedUploads(context.server);

  async function enterText(label: string, text: string) {
    await context.runAndSettle(() =>
      fireEvent.changeText(screen.getByLabelText(label), text),
    );
  }

  async function selectCategory() {
    await context.user.press(
      screen.getByRole('radio', {name: 'Street lighting'}),
    );
    await context.runAndSettle();
  }

  async function fillForm() {
    await selectCategory();
    await enterText('Description', DESCRIPTION);
    await context.pressButton('Use my location');
  }

  async function addPhotos(photoCount: number) {
    context.platform.photos.selectPhotos(
      ...Array.from({length: photoCount}, () => ({})),
    );
    await context.pressButton('Add photo');
    await context.pressButton('Choose from gallery');
  }

  return {...context, enterText, selectCategory, fillForm, addPhotos};
}
