import type { commissions as english } from '../en/commissions';

export const commissions: typeof english = { title: 'Commissions' };
