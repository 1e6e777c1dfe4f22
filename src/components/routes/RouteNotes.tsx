import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/SectionHeader';
import { Surface } from '../common/Surface';

interface RouteNotesProps {
  notes: string;
  onEdit(): void;
}

export function RouteNotes({ notes, onEdit }: RouteNotesProps): ReactElement {
  return (
    <View>
      <SectionHeader title="Notes" link={{ label: 'Edit', onPress: onEdit }} />
      <Surface isPadded>
        <AppText selectable>{notes}</AppText>
      </Surface>
    </View>
  );
}
