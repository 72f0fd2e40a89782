import {
  noticeDismissed,
  useAppDispatch,
  useAppSelector,
  useIsVisible,
  useRuntime,
} from '@windlayer/state';
import { AppButton, AppDialog, MessageBar } from '@windlayer/ui';
import { type ReactElement, useEffect } from 'react';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getNoticeContent, type NoticeContent } from './notice-content';
import { useMessageBarOffset } from './useMessageBarOffset';

const TOAST_DURATION_MS = 7000;

function NoticeToast({
  icon,
  title,
  message,
  linksToSettings,
}: NoticeContent): ReactElement {
  const { access } = useRuntime();
  return (
    <MessageBar icon={icon} title={title} message={message}>
      {linksToSettings && (
        <AppButton
          label="Settings"
          aria-label="Open system settings"
          fill="none"
          onPress={() => access.openSystemSettings()}
        />
      )}
    </MessageBar>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <NoticeToast {...props} />,
};

/** Shows the store's notices one at a time. One raised in the background waits for the return. */
export function NoticePresenter(): ReactElement {
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const bottomOffset = useMessageBarOffset();
  const toastNotice = useAppSelector(({ notices }) =>
    notices.find((notice) => !getNoticeContent(notice).isDialog),
  );
  const dialogNotice = useAppSelector(({ notices }) =>
    notices.find((notice) => getNoticeContent(notice).isDialog),
  );

  useEffect(() => {
    if (!toastNotice || !isVisible) return;
    let isCurrent = true;
    Toast.show({
      type: 'notice',
      props: getNoticeContent(toastNotice),
      visibilityTime: TOAST_DURATION_MS,
      onHide: () => {
        if (isCurrent) dispatch(noticeDismissed(toastNotice.kind));
      },
    });
    return () => {
      isCurrent = false;
      Toast.hide();
    };
  }, [toastNotice, isVisible, dispatch]);

  const dismissDialog = (): void => {
    if (dialogNotice) dispatch(noticeDismissed(dialogNotice.kind));
  };

  return (
    <>
      {dialogNotice && (
        <AppDialog
          {...getNoticeContent(dialogNotice)}
          onDismiss={dismissDialog}
        >
          <AppButton label="OK" fill="selected" onPress={dismissDialog} />
        </AppDialog>
      )}
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
      />
    </>
  );
}
