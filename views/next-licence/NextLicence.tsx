import type {FC} from 'react';
import {ContractLine} from '../../components/contracts/ContractLine';
import {messages as contractMessages} from '../../components/contracts/messages';
import {CountedSections} from '../../components/CountedSections';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {Message} from '../../i18n/locale';
import type {Contract} from '../../logbook/records/contract';
import {type Licence, LICENCES} from '../../logbook/records/preferences';
import {isCounted, type Verdict, verdictOn} from '../../logbook/sea-time/goals';
import {LICENCE_RULES} from '../../logbook/sea-time/licences';
import {selectAttachmentsOf, selectContracts} from '../../store/logbook';
import {selectGoalOutlook} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {GoalSummary} from './GoalSummary';
import {messages} from './messages';

const SIZE_REMARKS = {
  deck: {sizeNotStated: messages.noTonnage, tooSmall: messages.tonnageTooSmall},
  engine: {sizeNotStated: messages.noPower, tooSmall: messages.powerTooSmall},
};

interface Judged {
  contract: Contract;
  verdict: Verdict;
}

const JudgedLine: FC<Judged & {licence: Licence}> = ({
  contract,
  verdict,
  licence,
}) => {
  const {t} = useLocale();
  const hasEvidence = useSelect(
    state => selectAttachmentsOf(state, {contractId: contract.id}).length > 0,
  );
  const remarks: Partial<Record<Verdict, Message>> = {
    ...SIZE_REMARKS[LICENCE_RULES[licence].department],
    otherRank: messages.otherRank,
    unknownRank: contractMessages.unknownRank,
    tooEarly: messages.tooEarly,
  };
  const shown = [
    remarks[verdict],
    isCounted(verdict) && !hasEvidence ? messages.noEvidence : undefined,
  ];
  return (
    <ContractLine
      contract={contract}
      remarks={shown.flatMap(remark => (remark ? [t(remark)] : []))}
    />
  );
};

export const NextLicence: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const contracts = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const outlook = useSelect(selectGoalOutlook);
  const goal = outlook?.goal ?? {licence: LICENCES[0]};
  useTopBar({
    title: t(contractMessages.nextLicence),
    right: {
      label: t(messages.change),
      onPress: () => navigation.present({screen: 'GoalForm', goal}),
    },
  });

  if (!outlook) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="flag"
          title={t(messages.noGoalTitle)}
          text={t(messages.noGoal)}
        />
      </ScrollScreen>
    );
  }

  const judged = contracts
    .filter(({signOn}) => signOn <= today)
    .map(
      (contract): Judged => ({
        contract,
        verdict: verdictOn(contract, goal, outlook.progress.route),
      }),
    );
  const sections = [
    {
      heading: messages.counted,
      data: judged.filter(({verdict}) => isCounted(verdict)),
    },
    {
      heading: messages.notCounted,
      data: judged.filter(({verdict}) => !isCounted(verdict)),
    },
  ];

  return (
    <Screen>
      <CountedSections
        sections={sections}
        keyOf={({contract}) => contract.id}
        renderRow={row => <JudgedLine {...row} licence={goal.licence} />}
        header={<GoalSummary outlook={outlook} />}
      />
    </Screen>
  );
};
