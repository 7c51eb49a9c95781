import '@expo/metro-runtime';
import {showPhoneFrame} from './preview/showPhoneFrame';
import {startApp} from './preview/startApp';

const MIN_DESKTOP_WIDTH = 800;

// A desktop window shows this same page again inside a phone-sized frame.
if (window.parent === window && window.innerWidth >= MIN_DESKTOP_WIDTH) {
  showPhoneFrame();
} else {
  void startApp();
}
