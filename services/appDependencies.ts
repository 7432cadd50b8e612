import type {NativeViews} from './nativeViews';
import type {Navigator} from './navigator';
import type {Services} from './services';

/** All that an entry point hands to the app. */
export interface AppDependencies {
  services: Services;
  nativeViews: NativeViews;
  navigator: Navigator;
}
