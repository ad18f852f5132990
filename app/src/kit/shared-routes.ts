import { route } from './routes';

// Screens that the kit itself links to. Features bind them.
export const outboxRoute = route('Outbox', 'outbox');
export const importRoute = route<{ kind: string }>('Import', 'import/:kind');
