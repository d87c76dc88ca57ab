import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const SEVERITY_LOOKS = {
  error: { icon: CircleX, tone: 'destructive' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  note: { icon: Info, tone: 'neutral' },
} as const;
