import { createRoot } from 'react-dom/client';

import { loadFonts } from '../fakes/loadFonts';
import { ControlsPage } from './ControlsPage';

void loadFonts();
createRoot(document.body).render(<ControlsPage />);
