import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MarkIcon } from '../../components/MarkIcon';
import { Point } from './Point';

const rules = [
  { name: 'respect', icon: HeartHandshake },
  { name: 'minors', icon: ShieldCheck },
  { name: 'harm', icon: Hand },
  { name: 'honesty', icon: BadgeCheck },
  { name: 'self', icon: MarkIcon, tone: 'self' },
  { name: 'reports', icon: Flag, tone: 'warning' },
] as const;

export function Rules(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      {rules.map(({ name, ...look }) => (
        <Point
          key={name}
          {...look}
          title={t(`settings.rules.${name}.title`)}
          subtitle={t(`settings.rules.${name}.text`)}
        />
      ))}
    </Card>
  );
}
