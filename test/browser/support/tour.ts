import {createTranslator} from 'i18n';

/** Opens every screen and sheet of `?demo=1`, and calls `look` with each on show. */
export async function tour(phone, language, look) {
  const {t} = createTranslator({language, country: 'ES'});
  const {page, id, role, tapAt} = phone;
  const press = (key, kind) => phone.press(t(key), kind);
  const close = () => press('common.close');
  const back = () => press('common.back');
  async function visit(name, open, ...leave) {
    await open();
    // A sheet takes its role a moment after it appears.
    await page.waitForFunction(
      "!document.querySelector('[aria-modal]:not([role])')",
    );
    await look(name);
    for (const step of leave) {
      await step();
    }
  }
  async function swimFourSplits() {
    const start = phone.now();
    await tapAt('general-start', start);
    for (const split of [1, 2, 3]) {
      for (const lane of [1, 2, 3]) {
        await tapAt(`lane-${lane}-lap`, start + split * (18_000 + lane * 310));
      }
    }
    await tapAt('lane-1-stop', start + 73_215);
    await tapAt('lane-2-stop', start + 74_485);
  }

  await visit('timer', () => id('lane-1').waitFor());
  await visit('pool picker', () => phone.text('Riverside').tap(), close);
  await visit('lane set-up', () => id('lane-1-laps').tap(), close);
  await visit('running', swimFourSplits);
  await visit('lap list', () => id('lane-1-laps').tap(), close);
  await visit('second repeat', () => id('next-repeat').tap());

  await visit('students', () => id('tab-students').tap());
  await visit(
    'student form',
    async () => {
      await press('students.add');
      await press('common.save');
    },
    close,
  );
  await visit('profile', () => id('student-row').first().tap());
  await visit('delete student', () => press('students.delete'), close, back);
  await visit('multi-select', async () => {
    await press('sharing.selectToShare');
    await press('sharing.selectAll');
  });
  await visit(
    'share',
    () => press('sharing.share'),
    () => press('sharing.copyLink'),
  );
  await visit('paste link', async () => {
    await press('sharing.pasteLink');
    await press('sharing.fromClipboard');
    await page.waitForFunction("document.querySelector('textarea').value");
  });
  await visit(
    'import',
    () => press('sharing.preview'),
    back,
    () => id('running-bar').tap(),
  );

  await id('general-stop').tap();
  await visit(
    'save',
    () => id('save-session').tap(),
    () => id('save-confirm').tap(),
  );
  await visit('session', () => id('session-detail').waitFor());
  await visit(
    'correction',
    () => id('swim-1-1').getByRole('button').tap(),
    close,
  );
  await visit('edit session', () => press('session.edit'), close, back);

  await visit(
    'paywall',
    async () => {
      await press('timer.competition', 'radio');
      await role('radiogroup', t('paywall.plan')).waitFor();
    },
    () => press('paywall.purchase'),
  );
  await visit('competition', () =>
    phone.fill(t('competition.name'), 'Final A'),
  );
  await visit(
    'relay',
    () => press('competition.relay', 'radio'),
    () => press('competition.individual', 'radio'),
  );
  await id('event-confirm').tap();
  await visit('racing', swimFourSplits);
  await id('lane-3-stop').tap();
  await id('general-stop').tap();
  await visit('results', () => id('save-session').tap(), back);

  await visit('history', () => id('tab-history').tap());
  await visit('set', () => phone.text('Threshold set').first().tap(), back);
  await visit(
    'relay session',
    () => phone.text('Winter gala').first().tap(),
    back,
  );
  await visit('settings', () => press('common.settings'));
  await visit('pools', () => press('pools.title'));
  await visit('pool form', () => press('pools.add'), close, back);
  await visit('groups', () => press('groups.title'));
  await visit('group form', () => phone.text('Sharks').last().tap(), close);
  await visit('invalid link', async () => {
    await page.goto('/import#cut');
    await phone.text(t('invalid.link')).waitFor();
  });
}
