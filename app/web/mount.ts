import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './page.css';

export const mount = (app: ReactNode) => createRoot(document.getElementById('root') as HTMLElement).render(app);
