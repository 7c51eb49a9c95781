import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ProviderName} from '../../platform/identity/IdentityProvider';

interface Logo {
  viewBox: string;
  /** A path without `fill` takes the component's `color`. */
  paths: {d: string; fill?: string}[];
}

// Kakao's speech bubble and Apple's logo are from Simple Icons, and Google's is from
// SVG Logos by Gil Barbara. Both sets are CC0-1.0; the marks belong to the providers.
const logos: Record<ProviderName, Logo> = {
  kakao: {
    viewBox: '2.25 3.375 19.5 18',
    paths: [
      {
        d: 'M12 18.75c-.591 0-1.1697-.0413-1.7317-.1209-.5626.3965-3.813 2.6797-4.1198 2.7225 0 0-.1258.0489-.2328-.0141s-.0876-.2282-.0876-.2282c.0322-.2198.8426-3.0183.992-3.5333-2.7452-1.36-4.5701-3.7686-4.5701-6.5135C2.25 6.8168 6.6152 3.375 12 3.375s9.75 3.4418 9.75 7.6875c0 4.2457-4.3652 7.6875-9.75 7.6875z',
      },
    ],
  },
  google: {
    viewBox: '0 0 256 262',
    paths: [
      {
        fill: '#4285f4',
        d: 'M255.878 133.451c0-10.734-.871-18.567-2.756-26.69H130.55v48.448h71.947c-1.45 12.04-9.283 30.172-26.69 42.356l-.244 1.622l38.755 30.023l2.685.268c24.659-22.774 38.875-56.282 38.875-96.027',
      },
      {
        fill: '#34a853',
        d: 'M130.55 261.1c35.248 0 64.839-11.605 86.453-31.622l-41.196-31.913c-11.024 7.688-25.82 13.055-45.257 13.055c-34.523 0-63.824-22.773-74.269-54.25l-1.531.13l-40.298 31.187l-.527 1.465C35.393 231.798 79.49 261.1 130.55 261.1',
      },
      {
        fill: '#fbbc05',
        d: 'M56.281 156.37c-2.756-8.123-4.351-16.827-4.351-25.82c0-8.994 1.595-17.697 4.206-25.82l-.073-1.73L15.26 71.312l-1.335.635C5.077 89.644 0 109.517 0 130.55s5.077 40.905 13.925 58.602z',
      },
      {
        fill: '#eb4335',
        d: 'M130.55 50.479c24.514 0 41.05 10.589 50.479 19.438l36.844-35.974C195.245 12.91 165.798 0 130.55 0C79.49 0 35.393 29.301 13.925 71.947l42.211 32.783c10.59-31.477 39.891-54.251 74.414-54.251',
      },
    ],
  },
  apple: {
    viewBox: '0 0 24 24',
    paths: [
      {
        d: 'M12.152 6.896c-.948 0-2.415-1.078-3.96-1.04-2.04.027-3.91 1.183-4.961 3.014-2.117 3.675-.546 9.103 1.519 12.09 1.013 1.454 2.208 3.09 3.792 3.039 1.52-.065 2.09-.987 3.935-.987 1.831 0 2.35.987 3.96.948 1.637-.026 2.676-1.48 3.676-2.948 1.156-1.688 1.636-3.325 1.662-3.415-.039-.013-3.182-1.221-3.22-4.857-.026-3.04 2.48-4.494 2.597-4.559-1.429-2.09-3.623-2.324-4.39-2.376-2-.156-3.675 1.09-4.61 1.09zM15.53 3.83c.843-1.012 1.4-2.427 1.245-3.83-1.207.052-2.662.805-3.532 1.818-.78.896-1.454 2.338-1.273 3.714 1.338.104 2.715-.688 3.559-1.701',
      },
    ],
  },
};

interface ProviderLogoProps {
  provider: ProviderName;
  color: string;
}

/** Decorative: the button around it carries the label. */
export function ProviderLogo({
  provider,
  color,
}: ProviderLogoProps): ReactElement {
  const {viewBox, paths} = logos[provider];
  return (
    <View aria-hidden>
      <Svg width={20} height={20} viewBox={viewBox}>
        {paths.map(({d, fill = color}) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
