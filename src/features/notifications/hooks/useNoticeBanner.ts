import type { Notice } from '@quorate/core';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { wordingOf } from '@/services/push/wording';
import { say, type Snack, useSnackbar } from '@/stores/snackbar';

import { openTarget } from '../utils';

/** Gives the function that announces notices in the app. Several lead to `onList`. */
export function useNoticeBanner(onList: (notices: Notice[]) => void): (arrived: Notice[]) => void {
  const { t } = useTranslation();
  const last = useRef<{ snack: Snack | null; notices: Notice[] }>({ snack: null, notices: [] });

  return useCallback(
    (arrived) => {
      const [newest] = arrived;
      if (!newest) return;
      // A banner replaces the one before it, so it takes over what that one still had to say.
      const unread =
        last.current.snack === useSnackbar.getState().snack ? last.current.notices : [];
      const notices = [...arrived, ...unread];
      const text = t('notifications.banner', wordingOf(newest));
      if (notices.length === 1) {
        say(text, { label: t('notifications.open'), onPress: () => openTarget(newest) });
      } else {
        const label = t('notifications.seeAll', { total: notices.length });
        say(text, { label, onPress: () => onList(notices) });
      }
      last.current = { snack: useSnackbar.getState().snack, notices };
    },
    [t, onList]
  );
}
