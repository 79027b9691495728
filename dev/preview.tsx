import {createRoot} from 'react-dom/client';

import {Preview} from './preview/panel/Preview';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('preview.html has no element with id root');
createRoot(rootElement).render(<Preview />);
