export const commissions = { title: 'Commissions' };
