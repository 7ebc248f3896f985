import {types} from 'mobx-state-tree';

export const ToastStore = types
  .model('ToastStore')
  .volatile(() => ({toast: null}))
  .actions(self => ({
    /** @param {{message: string, actionLabel?: string, onAction?: Function}} toast */
    showToast(toast) {
      self.toast = toast;
    },
    hideToast() {
      self.toast = null;
    },
  }));
