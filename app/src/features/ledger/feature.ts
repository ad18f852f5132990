import { contract } from '@erp/domain/contract';
import { manages, worksIn } from '@erp/domain/core/access';
import BookOpen from 'lucide-react-native/icons/book-open';
import { screen, type Feature } from '../../kit/routes';
import { ledgerRoutes as routes } from './routes';

const finance = worksIn('finance');

export const ledgerFeature: Feature = {
  screens: [
    screen(routes.documents, finance, () => import('./documents-screen')),
    screen(routes.journal, finance, () => import('./journal-screen')),
    screen(routes.newEntry, manages('finance'), () => import('./entry-form-screen')),
    screen(routes.entry, finance, () => import('./entry-screen')),
    screen(routes.opening, manages('finance'), () => import('./opening-screen')),
    screen(routes.lock, finance, () => import('./lock-screen')),
    screen(routes.categories, finance, () => import('./categories-screen')),
    screen(routes.accounts, finance, () => import('./accounts-screen')),
    screen(routes.account, manages('finance'), () => import('./account-form-screen')),
  ],
  menu: [{ group: 'accounting', label: contract['journal/list'].title, icon: BookOpen, to: routes.journal() }],
  records: { entry: routes.entry },
};
