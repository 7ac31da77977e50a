import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../hooks';
import { Button } from '../common';

/** Lives in the top bar, as far from the step button as the screen allows. */
export function ReportProblemButton({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { id: orderId, reports } = order;
  return (
    <Button
      icon={reports.length > 0 ? 'flag' : 'flag-outline'}
      label={t('report.title')}
      onPress={() => navigation.navigate('ProblemReport', { orderId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, gap: 5, paddingHorizontal: 10 } });
