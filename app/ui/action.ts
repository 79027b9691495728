import type {IconName} from './Icon';

/** A button that a component lays out itself. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isPending?: boolean;
}
