import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { assessOnce, useGoneReason, useTexts } from '../../hooks';
import { Chip, IconButton } from '../common';
import { OfferFace } from './OfferFace';

function GoneChip({ orderId }) {
  const { t } = useTexts();
  const reason = useGoneReason(orderId);
  return <Chip icon="close-circle" label={t(`offers.gone.${reason}`)} />;
}

export const OfferCard = memo(function OfferCard(props) {
  const { offer, trip, gone, outdated, isSetAside, onOpen, onSetAside } = props;
  const { t } = useTexts();
  const live = !gone && !outdated;
  return (
    <View style={!live && styles.dimmed}>
      <OfferFace
        hasCornerButton
        assessment={assessOnce(offer, trip)}
        notice={gone ? <GoneChip orderId={offer.id} /> : null}
        disabled={!live}
        onPress={() => onOpen(offer.id)}
      />
      {live && (
        <IconButton
          ignoresSecondTap
          testID={`set-aside-${offer.id}`}
          icon={isSetAside ? 'arrow-undo' : 'eye-off-outline'}
          label={t(isSetAside ? 'offers.bringBackOne' : 'offers.setAsideOne', { venue: offer.venue.name })}
          color={colors.muted}
          onPress={() => onSetAside(offer.id, !isSetAside)}
          style={styles.eye}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
  eye: { position: 'absolute', right: 0, bottom: 0 },
});
