import {registerRootComponent} from 'expo';
import {createPortal} from 'react-dom';

import {App} from '../app/App';
import {reportFontScale} from './preview/phone/applySettings';
import {createPhoneController} from './preview/phone/createPhoneController';
import {limitFontScale} from './preview/phone/limitFontScale';
import {SystemBars} from './preview/phone/SystemBars';
import {previewApiUrl} from './preview/previewApiUrl';

void createPhoneController(previewApiUrl).then(phone => {
  window.phone = phone;
  reportFontScale();
  limitFontScale();
  registerRootComponent(() => (
    <>
      <App platform={phone.platform} />
      {createPortal(<SystemBars phone={phone} />, document.body)}
    </>
  ));
  window.frameElement?.dispatchEvent(new Event('phonestart'));
});
