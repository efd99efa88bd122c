import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/hooks/useFormatter';
import type { Rabbit } from '@/lib/api/types';
import { SEX_LABELS } from '@/lib/rabbits/describe-rabbit';

interface RabbitProfileSheetProps {
  rabbit: Rabbit;
  onClose: () => void;
}

export function RabbitProfileSheet({ rabbit, onClose }: RabbitProfileSheetProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const details = [
    { label: 'Breed', value: rabbit.breed },
    { label: 'Color', value: rabbit.color },
    { label: 'Sex', value: SEX_LABELS[rabbit.sex] },
    { label: 'Neutered or spayed', value: rabbit.neutered ? 'Yes' : 'No' },
    { label: 'Birth date', value: rabbit.birthDate && formatDate(rabbit.birthDate) },
    { label: 'Microchip', value: rabbit.microchip },
  ];

  function openEmergencyCard(): void {
    onClose();
    navigation.navigate('EmergencyCard', { rabbitId: rabbit.id });
  }

  return (
    <Sheet
      title={`About ${rabbit.name}`}
      onClose={onClose}
      footer={
        <Button
          variant="outlined"
          icon="medkit"
          label="Emergency card"
          onPress={openEmergencyCard}
        />
      }
    >
      <View style={styles.grid}>
        {details.map((detail) => (
          <LabeledValue key={detail.label} {...detail} style={styles.cell} />
        ))}
      </View>
      {rabbit.notes !== null && <LabeledValue label="Notes" value={rabbit.notes} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.sm },
});
