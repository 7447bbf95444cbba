import {
  browserLocalPersistence,
  browserPopupRedirectResolver,
  type Dependencies,
} from 'firebase/auth';

export const authDependencies: Dependencies = {
  persistence: browserLocalPersistence,
  // Given here, it gets ready before the tap. Safari blocks a pop-up that opens after a download.
  popupRedirectResolver: browserPopupRedirectResolver,
};
