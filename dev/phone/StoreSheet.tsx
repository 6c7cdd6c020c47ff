import type { CreditPack } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { Button, Modal, Platform, StyleSheet, Text, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { storeChoices, storeNote, storeTitle, type StoreChoice } from '../device/standInBilling';

export interface Offer {
  pack: CreditPack;
  price: string;
  answer(choice: StoreChoice): void;
}

interface Props extends Offer {
  onClose(): void;
}

export function StoreSheet({ pack, price, answer, onClose }: Props): ReactElement {
  function choose(choice: StoreChoice): void {
    onClose();
    answer(choice);
  }

  const sheet = (
    <View style={styles.scrim}>
      <View role="dialog" aria-label={storeTitle} style={styles.sheet}>
        <Text role="heading" style={styles.title}>
          {storeTitle}
        </Text>
        <Text style={styles.text}>
          {pack.credits.toLocaleString('en')} credits for {price}
        </Text>
        <Text style={styles.text}>{storeNote}</Text>
        {storeChoices.map(({ choice, label }) => (
          <Button key={choice} title={label} onPress={() => choose(choice)} />
        ))}
      </View>
    </View>
  );

  // iOS shows no second Modal while one of the app's own sheets is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{sheet}</FullWindowOverlay>;
  return (
    <Modal transparent onRequestClose={() => choose('cancelled')}>
      {sheet}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: '#00000080' },
  sheet: { gap: 12, padding: 20, borderRadius: 22, backgroundColor: '#f2f2f7' },
  title: { color: '#111114', fontSize: 20, fontWeight: 'bold' },
  text: { color: '#111114', fontSize: 15 },
});
