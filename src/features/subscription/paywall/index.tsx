import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo} from 'react';
import {View} from 'react-native';

import Button from 'components/Button';
import ListRow from 'components/ListRow';
import Loading from 'components/Loading';
import Logo from 'components/Logo';
import Notice from 'components/Notice';
import ScrollBody from 'components/ScrollBody';
import Sheet from 'components/Sheet';
import Text from 'components/Text';
import Tick from 'components/Tick';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import {layout} from 'theme/layout';

import styles from './styles';
import {usePaywallViewModel} from './usePaywallViewModel';

export type PaidFeature = 'competition' | 'export';

const BENEFITS = [
  {Icon: FileText, key: 'paywall.pdfBenefit'},
  {Icon: FileSpreadsheet, key: 'paywall.csvBenefit'},
  {Icon: Trophy, key: 'paywall.competitionBenefit'},
] as const;

function Paywall({
  reason,
  onClose,
}: {
  reason: PaidFeature | null;
  onClose(): void;
}) {
  const {t} = useTranslator();
  const colours = usePalette();
  const model = usePaywallViewModel();
  const busy = model.busyWith !== null;
  return (
    <Sheet
      title={t('paywall.title')}
      onClose={onClose}
      footer={
        <>
          {model.answer && <Notice message={t(`paywall.${model.answer}`)} />}
          <View style={layout.wrap}>
            <Button
              label={t('paywall.restore')}
              disabled={busy}
              busy={model.busyWith === 'restore'}
              onPress={model.restore}
              style={layout.grow}
            />
            <Button
              tone="primary"
              label={t('paywall.purchase')}
              disabled={busy}
              busy={model.busyWith === 'purchase'}
              onPress={model.purchase}
              style={styles.purchase}
            />
          </View>
        </>
      }>
      <ScrollBody>
        <View style={styles.line}>
          <Logo size={56} />
          <Text variant="heading" style={layout.fill}>
            {t(reason ? `paywall.${reason}Reason` : 'paywall.pitch')}
          </Text>
        </View>
        {BENEFITS.map(({Icon, key}) => (
          <View key={key} style={styles.line}>
            <Icon size={22} color={colours.accent} />
            <Text style={layout.fill}>{t(key)}</Text>
          </View>
        ))}
        {model.busyWith === 'load' && <Loading />}
        {model.products.length > 0 && (
          <View
            role="radiogroup"
            aria-label={t('paywall.plan')}
            style={layout.stack}>
            {model.products.map(({id, period, price}) => (
              <ListRow
                key={id}
                role="radio"
                aria-checked={id === model.chosenId}
                title={t(`paywall.${period}`)}
                leading={<Tick on={id === model.chosenId} />}
                trailing={<Text variant="heading">{price}</Text>}
                onPress={() => model.choose(id)}
              />
            ))}
          </View>
        )}
      </ScrollBody>
    </Sheet>
  );
}

export default memo(Paywall);
