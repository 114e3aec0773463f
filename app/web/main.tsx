import { createRoot } from 'react-dom/client';

import { App } from '../src/App';

const query = new URLSearchParams(location.search);
const household = query.has('sample')
  ? (await import('./sample')).sampleHousehold(query)
  : undefined;

const container = document.getElementById('app');
if (container) createRoot(container).render(<App household={household} />);
