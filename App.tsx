import { setServices } from './src/services/registry';
import type { Services } from './src/services/types';

type Props = { services: Services };

export default function App({ services }: Props) {
  setServices(services);
  return null;
}
