import {createFakeLifecycle} from '../../../dev/platform/fakeLifecycle';
import {createFileStore} from './fileStore';

const fileStore = createFileStore(createFakeLifecycle());

const PHOTO = {
  uri: 'file:///documents/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

/** Installs the globals of a phone, which axios inspects when it loads, and sends through React Native's XHR. */
async function sendUpload() {
  const sendRequest = jest.fn();
  jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
    __esModule: true,
    default: {sendRequest, addListener: () => ({remove: jest.fn()})},
  }));
  globalThis.FormData = jest.requireActual(
    'react-native/Libraries/Network/FormData',
  ).default;
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
  const axios = jest.requireActual('axios/dist/browser/axios.cjs');

  const body = new FormData();
  await fileStore.appendUpload(body, 'photos', PHOTO);
  const [, , , headers, data] = await new Promise<unknown[]>(resolve => {
    sendRequest.mockImplementation((...request) => resolve(request));
    void axios.post('https://town.example/reports', body);
  });
  return {headers, parts: (data as {getParts(): unknown[]}).getParts()};
}

it('sends a file part through axios and leaves the multipart header to the network module', async () => {
  const {headers, parts} = await sendUpload();

  expect(headers).not.toHaveProperty('content-type');
  expect(parts).toMatchObject([
    {
      uri: PHOTO.uri,
      headers: {
        'content-disposition': 'form-data; name="photos"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});
