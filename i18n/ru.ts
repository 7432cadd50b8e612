export const ru: Record<string, string> = {
  'breakdown.title': 'Расчёт стажа',
  'breakdown.method': 'Способ подсчёта',
  'breakdown.calendar': 'По календарю',
  'breakdown.calendarNote':
    'Полные календарные месяцы каждого периода в море, затем оставшиеся дни по 30 за месяц. Так считает британское MCA.',
  'breakdown.thirtyDay': 'По 30 дней',
  'breakdown.thirtyDayNote':
    'Все дни в море по 30 за месяц. Так считает Береговая охрана США.',
  'breakdown.byFlag': 'По флагам',
  'breakdown.revalidation': 'Подтверждение диплома (ПДНВ A-I/11)',
  'breakdown.revalidationNote':
    'Достаточно одного из двух условий. Какой стаж засчитать, решает ваша морская администрация.',
  'breakdown.fiveYears': '12 месяцев за последние пять лет',
  'breakdown.sixMonths': '3 месяца за последние полгода',
  'breakdown.met': 'Выполнено',
  'breakdown.toGo': 'Ещё {length}',
  'breakdown.served': 'Стаж: {length}',

  'category.stcw': 'Сертификат ПДНВ',
  'category.medical': 'Медкомиссия',
  'category.passport': 'Паспорт',
  'category.visa': 'Виза',
  'category.seamansBook': 'Мореходная книжка',
  'category.other': 'Другое',

  'common.cancel': 'Отмена',
  'common.close': 'Закрыть',
  'common.save': 'Сохранить',
  'common.delete': 'Удалить',
  'common.retry': 'Повторить',
  'common.openSettings': 'Открыть настройки',
  'common.syncPending': 'Ждёт синхронизации',
  'common.restoreBackup': 'Восстановить из копии',
  'common.privacyPolicy': 'Конфиденциальность',
  'common.language': 'Язык',
  'common.noPasscode':
    'На устройстве нет блокировки экрана. Задайте код-пароль в настройках системы и повторите попытку.',

  'contractForm.addTitle': 'Новый контракт',
  'contractForm.editTitle': 'Контракт',
  'contractForm.vessel': 'Судно',
  'contractForm.vesselName': 'Название судна',
  'contractForm.imo': 'Номер ИМО',
  'contractForm.imoLength': 'В номере ИМО семь цифр.',
  'contractForm.imoCheckDigit':
    'Контрольная цифра не сходится: возможно, это опечатка. Сохранить всё равно можно.',
  'contractForm.flag': 'Флаг',
  'contractForm.vesselType': 'Тип судна',
  'contractForm.service': 'Работа на судне',
  'contractForm.signOn': 'Дата посадки',
  'contractForm.signOff': 'Дата списания',
  'contractForm.signOffHint': 'Не заполняйте, пока вы на борту.',
  'contractForm.plannedEnd': 'Окончание по плану',
  'contractForm.beforeSignOn': 'Эта дата не может быть раньше даты посадки.',
  'contractForm.overlap':
    'Даты пересекаются с контрактом на {vessel}. Общие дни считаются один раз.',
  'contractForm.overdue':
    'Плановая дата окончания прошла. Вы уже списались? Пока дата не указана, счёт дней продолжается.',
  'contractForm.pay': 'Оплата',
  'contractForm.currency': 'Валюта',
  'contractForm.monthlyWage': 'Зарплата в месяц',
  'contractForm.paidStatus': 'Статус выплаты',
  'contractForm.amountPaid': 'Выплаченная сумма',
  'contractForm.moreDetails': 'Дополнительно',
  'contractForm.company': 'Компания',
  'contractForm.grossTonnage': 'Валовая вместимость',
  'contractForm.deadweight': 'Дедвейт, т',
  'contractForm.engineType': 'Тип двигателя',
  'contractForm.enginePower': 'Мощность двигателя, кВт',
  'contractForm.notes': 'Заметки',
  'contractForm.notANumber': 'Введите число, только цифрами.',
  'contractForm.ambiguous':
    'Неясно, тысячи это или дробь. Если тысячи, уберите разделитель. Если дробь, добавьте ноль в конце.',
  'contractForm.tooManyDecimals':
    '{digits, plural, =0 {Введите целое число.} one {Не более # знака после запятой.} few {Не более # знаков после запятой.} many {Не более # знаков после запятой.} other {Не более # знака после запятой.}}',
  'contractForm.tooLarge': 'Слишком большое число.',
  'contractForm.deleteTitle': 'Удалить контракт?',
  'contractForm.deleteMessage':
    'Его дни в море и заработок будут исключены из итогов. Это действие нельзя отменить.',

  'crop.cropTitle': 'Обрезка страницы',
  'crop.cropConfirm': 'Готово',
  'crop.cropCancel': 'Отмена',

  'defaultReminders.title': 'Напоминания',
  'defaultReminders.note':
    'Эти напоминания получает каждый новый документ. У добавленных ранее остаются свои.',

  'dialogs.ok': 'ОК',
  'dialogs.cancel': 'Отмена',
  'dialogs.failedTitle': 'Не получилось',
  'dialogs.failed':
    'Ваши записи не изменились. Проверьте, есть ли на устройстве свободное место, и повторите попытку.',
  'dialogs.logbookFull':
    'Записи достигли предела в {megabytes}\u00a0МБ текста, поэтому изменение не сохранено. Сократите длинные заметки, чтобы освободить место.',
  'dialogs.noCalendar':
    'На устройстве нет календаря, в который можно добавлять события. Создайте его в приложении календаря и повторите попытку.',

  'document.daysLeft':
    '{days, plural, =0 {последний день} one {ещё # день} few {ещё # дня} many {ещё # дней} other {ещё # дня}}',
  'document.daysAgo':
    '{days, plural, one {# день назад} few {# дня назад} many {# дней назад} other {# дня назад}}',
  'document.archived': 'В архиве',
  'document.expiryBeforeIssue':
    'Срок действия не может закончиться раньше даты выдачи.',
  'document.page': 'Страница {page}',
  'document.removePage': 'Удалить страницу {page}',
  'document.imageMissing': 'Нет файла',
  'document.imageOnItsWay': 'Загрузка из iCloud',
  'document.missingScans':
    '{count, plural, one {Пропущен # скан: на этом устройстве нет изображения.} few {Пропущено # скана: на этом устройстве нет изображений.} many {Пропущено # сканов: на этом устройстве нет изображений.} other {Пропущено # скана: на этом устройстве нет изображений.}}',

  'documentDetail.title': 'Документ',
  'documentDetail.edit': 'Изменить',
  'documentDetail.goneTitle': 'Этот документ удалён',
  'documentDetail.gone': 'Вернитесь к остальным документам.',
  'documentDetail.reminders': 'Напоминания',
  'documentDetail.remindersNote':
    'Напоминания приходят в 09:00 по местному времени.',
  'documentDetail.noExpiryNote':
    'Напоминания заработают, когда вы укажете срок действия.',
  'documentDetail.passed': 'Дата прошла',
  'documentDetail.addToCalendar': 'Добавить в календарь',
  'documentDetail.removeFromCalendar': 'Удалить из календаря',
  'documentDetail.inCalendar': 'В календаре на {date}',
  'documentDetail.renew': 'Обновить',
  'documentDetail.archive': 'Убрать в архив',
  'documentDetail.archiveDetail':
    'Останется со сканами, но без напоминаний и вне отчёта',
  'documentDetail.bringBack': 'Вернуть из архива',
  'documentDetail.deleteTitle': 'Удалить документ?',
  'documentDetail.deleteMessage':
    'Вместе с ним будут удалены сканы, напоминания и событие в календаре. Это действие нельзя отменить.',

  'documentField.category': 'Категория',
  'documentField.title': 'Название',
  'documentField.number': 'Номер',
  'documentField.holderName': 'Владелец',
  'documentField.issuer': 'Кем выдан',
  'documentField.issueDate': 'Дата выдачи',
  'documentField.expiryDate': 'Действует до',
  'documentField.notes': 'Заметки',
  'documentField.scans': 'Сканы',

  'documentForm.addTitle': 'Документ',
  'documentForm.editTitle': 'Документ',
  'documentForm.renewTitle': 'Обновление',
  'documentForm.nothingRead': 'Текст не распознан, заполните вручную',
  'documentForm.renewing':
    'Отсканируйте новый документ или введите его номер и даты. После сохранения старый уйдёт в архив.',
  'documentForm.noExpiryHint': 'Не заполняйте, если документ бессрочный.',
  'documentForm.scanPage': 'Сканировать страницу',
  'documentForm.addPage': 'Добавить страницу',

  'documents.title': 'Документы',
  'documents.add': 'Добавить',
  'documents.scan': 'Скан',
  'documents.emptyTitle': 'Документов пока нет',
  'documents.empty':
    'Отсканируйте сертификат или добавьте его вручную. Dittybox предупредит за несколько недель до окончания срока.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'В архиве',
  'documents.notificationsOffTitle': 'Уведомления выключены',
  'documents.notificationsOff':
    'Dittybox не сможет предупредить, что срок документа истекает.',
  'documents.turnOn': 'Включить уведомления',
  'documents.remindersFailed':
    'Часть напоминаний не удалось установить. Dittybox повторяет попытку при каждом открытии.',
  'documents.pausingTitle': 'Чтобы напоминания работали и в рейсе',
  'documents.pausing':
    'Android приостанавливает приложения, которыми не пользуются несколько месяцев, и их напоминания не приходят. В настройках Android отключите для Dittybox приостановку в неактивный период. Для подстраховки добавьте дату в календарь.',
  'documents.gotIt': 'Понятно',
  'documents.allLast': 'Срока всех документов хватит на контракт',
  'documents.someLapse':
    '{count, plural, one {Срока # документа не хватит на контракт} few {Срока # документов не хватит на контракт} many {Срока # документов не хватит на контракт} other {Срока # документа не хватит на контракт}}',
  'documents.until': '{vessel}, до {date}',
  'documents.checkOffer': 'Хватит ли срока документов на контракт?',

  'earnings.title': 'Доход для налоговой',
  'earnings.year': 'Налоговый год',
  'earnings.seaDays': 'Дней в море',
  'earnings.share': 'Отправить выписку (CSV)',
  'earnings.noWages':
    'За этот год заработка нет. Контракт учитывается, когда в нём есть месячная зарплата и дни в море.',

  'form.requiredLabel': '{label}, обязательное поле',
  'form.required': 'Заполните это поле.',
  'form.tooLong': 'Максимум символов: {max, number}.',
  'form.chooseDate': 'Выберите дату',
  'form.clearField': 'Очистить: {label}',
  'form.done': 'Готово',
  'form.choose': 'Выбрать',
  'form.suggestions': 'Подсказки: {label}',
  'form.discardTitle': 'Не сохранять изменения?',
  'form.discardMessage': 'Введённые здесь данные не сохранены.',
  'form.discard': 'Не сохранять',
  'form.keepEditing': 'Продолжить ввод',

  'joining.title': 'Готовы к рейсу?',
  'joining.contract': 'Контракт',
  'joining.offer': 'Предложение',
  'joining.joiningDate': 'Дата посадки',
  'joining.length': 'Срок в месяцах',
  'joining.allLast': 'Все сроки в порядке',
  'joining.someLapse':
    '{count, plural, one {Срока # документа не хватит} few {Срока # документов не хватит} many {Срока # документов не хватит} other {Срока # документа не хватит}}',
  'joining.beforeJoining': 'Истекает до посадки',
  'joining.onBoard': 'Истекает в рейсе',
  'joining.tooSoonAfter': 'Мало запаса после списания',
  'joining.margins':
    'Контракты продлевают, поэтому паспорт должен действовать ещё шесть месяцев после списания, а остальные документы — 30 дней.',

  'onboarding.welcome': 'Добро пожаловать на борт',
  'onboarding.promise':
    'Сертификаты, напоминания и плавценз в одном месте. Не нужны ни учётная запись, ни связь.',
  'onboarding.aboutYou': 'О вас',
  'onboarding.reminders': 'Напоминать о сроках',
  'onboarding.start': 'Начать',

  'owner.promptTitle': 'Подтвердите, что это вы',
  'owner.promptCancel': 'Отмена',

  'pageViewer.title': 'Стр. {page} из {pages}',
  'pageViewer.share': 'Поделиться',
  'pageViewer.previous': 'Назад',
  'pageViewer.next': 'Далее',

  'paidStatus.unpaid': 'Не выплачено',
  'paidStatus.partial': 'Выплачена часть',
  'paidStatus.paid': 'Выплачено',

  'parts.search': 'Поиск',
  'parts.clearSearch': 'Очистить поиск',
  'parts.noMatches': 'Ничего не найдено',
  'parts.noMatchesHint': 'Проверьте написание или сократите запрос.',
  'parts.calendarDenied':
    'Нет доступа к календарю, поэтому сроки действия нельзя ни добавить в него, ни обновить.',
  'parts.yearStart': 'Начало налогового года',

  'person.fullName': 'Имя и фамилия',
  'person.fullNameHint': 'Как в загранпаспорте.',

  'privacy.nothingTitle': 'Мы ничего не собираем',
  'privacy.nothing':
    'В Dittybox нет ни учётной записи, ни сервера, ни рекламы, ни нашей аналитики. Мы никогда не видим ваши документы, ваш стаж плавания и то, как вы пользуетесь приложением.',
  'privacy.deviceTitle': 'Ваши данные остаются у вас',
  'privacy.device':
    'Текст на сканах распознаётся на этом устройстве. Dittybox никуда не отправляет изображения и текст, кроме вашего собственного iCloud, если вы включите синхронизацию на iPhone или iPad. Они также могут попасть в резервную копию самого устройства или передаться при переносе данных с телефона на телефон.',
  'privacy.sharingTitle': 'Вы решаете, чем делиться',
  'privacy.sharing':
    'Резервная копия, PDF, выписка или страница попадают только туда, куда вы их отправите, и не шифруются. В напоминании или событии календаря видны название документа и дата окончания его срока, а календарь может синхронизировать события со своей учётной записью.',
  'privacy.othersTitle': 'Google и магазины приложений',
  'privacy.others':
    'Для распознавания текста используется ML Kit от Google. В iOS эта библиотека отправляет в Google собственные показатели использования, например модель устройства, время выполнения операций и идентификатор установки, но никогда не отправляет ваши изображения или их текст. В Android у Dittybox нет разрешения на доступ к интернету. Покупки обрабатывает App Store или Google Play на своих условиях.',
  'privacy.deletingTitle': 'Удаление',
  'privacy.deleting':
    'Сканы удалённого документа стираются с устройства сразу. Остальные данные удалённой записи стираются через 30 дней, в том числе из iCloud при следующей синхронизации каждого устройства; остаются только случайный идентификатор и время удаления. При удалении приложения все его данные стираются с устройства. Последняя копия с устройства, которое больше не синхронизируется, остаётся в вашем iCloud, пока вы не удалите оттуда данные Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Место для всей карьеры',
  'pro.freeTier':
    'Лимит бесплатной версии: документов — {documents}, контрактов — {contracts}.',
  'pro.unlimited': 'Документы и контракты без ограничений',
  'pro.reminders': 'Сколько угодно напоминаний',
  'pro.share': 'Отправка послужного списка в PDF',
  'pro.sync': 'Синхронизация iPhone и iPad через ваш iCloud',
  'pro.contacting': 'Связываемся с магазином…',
  'pro.perDay':
    '{count, plural, =1 {{price} в день} one {{price} раз в # день} few {{price} раз в # дня} many {{price} раз в # дней} other {{price} раз в # дня}}',
  'pro.perWeek':
    '{count, plural, =1 {{price} в неделю} one {{price} раз в # неделю} few {{price} раз в # недели} many {{price} раз в # недель} other {{price} раз в # недели}}',
  'pro.perMonth':
    '{count, plural, =1 {{price} в месяц} one {{price} раз в # месяц} few {{price} раз в # месяца} many {{price} раз в # месяцев} other {{price} раз в # месяца}}',
  'pro.perYear':
    '{count, plural, =1 {{price} в год} one {{price} раз в # год} few {{price} раз в # года} many {{price} раз в # лет} other {{price} раз в # года}}',
  'pro.trialThen':
    '{days, plural, one {# день} few {# дня} many {# дней} other {# дня}} бесплатно, затем {price}',
  'pro.startTrial': 'Попробовать бесплатно',
  'pro.subscribe': 'Подписаться',
  'pro.restore': 'Восстановить покупки',
  'pro.manage': 'Управлять подпиской',
  'pro.unreachableTitle': 'Нет связи с магазином',
  'pro.unreachable':
    'Проверьте подключение и учётную запись магазина, затем повторите попытку.',
  'pro.pending':
    'Покупка обрабатывается. Pro включится, как только магазин подтвердит оплату.',
  'pro.nothingToRestore':
    'У этой учётной записи магазина нет действующей подписки Pro.',
  'pro.lapsed':
    'Подписка Pro закончилась. Все записи по-прежнему можно смотреть и менять, и все напоминания продолжают приходить.',
  'pro.renewal':
    'Оплата списывается с вашей учётной записи в магазине, а если есть бесплатный пробный период, то после него. Подписка продлевается автоматически по указанной цене, если не отменить её в учётной записи магазина не позднее чем за 24 часа до конца пробного или оплаченного периода.',
  'pro.privacyNote':
    'Оплату обрабатывает магазин. Мы не получаем никаких ваших персональных данных.',
  'pro.terms': 'Условия использования',

  'profile.title': 'Профиль',
  'profile.forAgencies': 'Для крюинговых агентств',
  'profile.forAgenciesNote':
    'Эти данные стоят в начале послужного списка и больше нигде не используются.',
  'profile.badEmail': 'В адресе должен быть знак @ и не должно быть пробелов.',

  'proState.none': 'Бесплатная версия',
  'proState.trial': 'Идёт пробный период',
  'proState.active': 'Подписка Pro активна',
  'proState.expired': 'Подписка Pro закончилась',

  'recovery.logbookTitle': 'Не удалось открыть ваши записи',
  'recovery.deviceTitle': 'Не удалось открыть настройки для этого устройства',
  'recovery.unreadable':
    'Хранилище устройства не отвечает. Ничего не изменено. Повторите попытку или перезагрузите устройство.',
  'recovery.corrupt': 'Сохранённые данные повреждены. Ничего не изменено.',
  'recovery.newerVersion':
    'Эти данные сохранены более новой версией Dittybox. Ничего не изменено. Обновите приложение, чтобы открыть их.',
  'recovery.reset': 'Сбросить эти настройки',
  'recovery.resetNote':
    'Ваши документы, сканы и контракты целы. Сброс отключит только блокировку приложения, синхронизацию и обновление календаря.',

  'reminders.channel': 'Напоминания о сроках',
  'reminders.expires':
    '{days, plural, =0 {Срок истекает сегодня, {date}} one {Срок истекает через # день, {date}} few {Срок истекает через # дня, {date}} many {Срок истекает через # дней, {date}} other {Срок истекает через # дня, {date}}}',
  'reminders.noticeTitle': 'Откройте Dittybox',
  'reminders.noticeBody':
    'Один из документов требует внимания. Откройте приложение, чтобы посмотреть его и дальше получать напоминания.',

  'report.title': 'Резюме моряка',
  'report.preview': 'Образец',
  'report.asOf': 'Статусы и стаж по состоянию на {date}',
  'report.contracts': 'Контракты',
  'report.vessels': 'Суда',
  'report.seaDays': 'Дни в море',
  'report.document': 'Документ',
  'report.number': 'Номер',
  'report.issued': 'Выдан',
  'report.expires': 'Срок до',
  'report.status': 'Статус',
  'report.vessel': 'Судно',
  'report.particulars': 'Данные судна',
  'report.period': 'Посадка и списание',
  'report.duration': 'Стаж',
  'report.grossTonnage': '{value} GT',
  'report.deadweight': '{value} DWT',
  'report.power': '{value} кВт',
  'report.currency': 'Валюта',
  'report.page': 'Страница {page} из {pages}',
  'report.nothingYet': 'Документы и стаж плавания пока не внесены.',

  'reportPreview.title': 'Просмотр',
  'reportPreview.making': 'Создаём PDF…',
  'reportPreview.failedTitle': 'Не удалось создать PDF',
  'reportPreview.failed':
    'Проверьте, есть ли на устройстве свободное место, и повторите попытку.',
  'reportPreview.tooManyScansTitle': 'Слишком много копий для одного PDF',
  'reportPreview.tooManyScans':
    'Выбранные сканы занимают {megabytes, number}\u00a0МБ, а отчёт вмещает до {limit, number}\u00a0МБ, чтобы его можно было вложить в письмо. Выберите меньше категорий.',
  'reportPreview.chooseCategories': 'Выбрать категории',
  'reportPreview.notShown': 'PDF создан, но показать его здесь не удалось.',
  'reportPreview.summary':
    'Послужной список в PDF: {name}. Разделы: {sections}',
  'reportPreview.share': 'Поделиться',
  'reportPreview.previewOnly':
    'Это образец. С Pro можно отправить PDF без водяного знака.',

  'reportTab.title': 'Отчёт',
  'reportTab.heading': 'Послужной список в PDF',
  'reportTab.pitch':
    'Резюме формата A4 с вашими сертификатами и стажем плавания, готовое для крюинга.',
  'reportTab.contact': 'Имя и контакты',
  'reportTab.contactMissing':
    'Укажите почту или телефон, чтобы агентства могли с вами связаться',
  'reportTab.language': 'Язык отчёта',
  'reportTab.sections': 'Разделы',
  'reportTab.sectionsNote':
    'Заметки и документы из архива в отчёт не попадают.',
  'reportTab.scanCategories': 'Какие копии приложить',
  'reportTab.preview': 'Посмотреть PDF',

  'restore.title': 'Импорт копии',
  'restore.introTitle': 'Выберите файл резервной копии',
  'restore.intro':
    'Dittybox проверит весь файл и покажет, что в нём. Без вашего подтверждения ничего не изменится.',
  'restore.chooseFile': 'Выбрать файл',
  'restore.checking': 'Проверяем файл…',
  'restore.restoring': 'Восстанавливаем…',
  'restore.invalid': 'Файл не подходит',
  'restore.empty': 'Файл пуст.',
  'restore.notUtf8':
    'Это не текст в кодировке UTF-8. Выберите файл .json в том виде, в каком он был экспортирован из Dittybox.',
  'restore.notJson':
    'Это не JSON. Выберите файл .json, экспортированный из Dittybox.',
  'restore.cutOff':
    'Файл неполный или повреждён. Скопируйте или скачайте его заново.',
  'restore.otherFormat': 'Это файл JSON, но не резервная копия Dittybox.',
  'restore.badValue': 'Значение в файле отсутствует или неверно: {place}',
  'restore.tooMuchText':
    'Помимо сканов в файле более {textLimit}\u00a0МБ данных.',
  'restore.scanTooLarge': 'Один из сканов в файле больше {scanLimit}\u00a0МБ.',
  'restore.updateTitle': 'Сначала обновите Dittybox',
  'restore.newerVersion':
    'Эта копия создана более новой версией Dittybox. Обновите приложение и повторите попытку.',
  'restore.failed': 'Данные из копии не восстановлены',
  'restore.madeOn': 'Копия от {date}',
  'restore.owner': 'Имя',
  'restore.documents': 'Документы',
  'restore.contracts': 'Контракты',
  'restore.scans': 'Сканы',
  'restore.merge': 'Объединить',
  'restore.mergeNote':
    'Добавит то, чего здесь нет. Если запись есть и здесь, и в копии, останется более новая.',
  'restore.mergeTitle': 'Объединить и удалить?',
  'restore.mergeMessage':
    'Согласно этой копии, часть ваших записей позже была удалена. При объединении они будут удалены и здесь.',
  'restore.replace': 'Заменить всё',
  'restore.replaceNote': 'На устройстве будет ровно то, что есть в копии.',
  'restore.replaceTitle': 'Заменить всё?',
  'restore.replaceMessage':
    'Записи на этом устройстве, которых нет в копии, будут потеряны.',
  'restore.replaceSyncedMessage':
    'Синхронизация включена, поэтому записи заменятся и на других ваших устройствах. Всё, чего нет в копии, будет потеряно на каждом из них.',
  'restore.restored': 'Данные восстановлены',
  'restore.added': 'Добавлено',
  'restore.updated': 'Обновлено',
  'restore.skipped': 'Пропущено',
  'restore.removed': 'Удалено',
  'restore.skippedNote':
    'Запись пропускается, если на устройстве есть такая же или более новая её версия либо она была позже удалена здесь.',
  'restore.done': 'Готово',

  'rules.daysBefore':
    '{days, plural, =0 {В день окончания} one {За # день} few {За # дня} many {За # дней} other {За # дня}}',
  'rules.remove': 'Удалить напоминание: {rule}',
  'rules.addReminder': 'Добавить напоминание',
  'rules.add': 'Добавить',
  'rules.days': 'Дней до конца срока',
  'rules.outOfRange': 'Введите целое число от 0 до {max}.',
  'rules.duplicate': 'На этот день уже есть напоминание.',

  'scan.title': 'Сканирование',
  'scan.help':
    'Положите страницу ровно при хорошем свете, чтобы она заняла весь кадр.',
  'scan.latinOnly': 'Распознаётся только латиница.',
  'scan.takePhoto': 'Сделать снимок',
  'scan.fromLibrary': 'Выбрать фото',
  'scan.enterByHand': 'Ввести вручную',
  'scan.starting': 'Включаем камеру…',
  'scan.reading': 'Распознаём страницу…',
  'scan.deniedTitle': 'Нет доступа к камере',
  'scan.denied':
    'Разрешите Dittybox доступ к камере в настройках системы или продолжите без неё.',
  'scan.absentTitle': 'Камера недоступна',
  'scan.absent': 'Выберите готовое фото или продолжите без него.',
  'scan.libraryDenied': 'У Dittybox нет доступа к вашим фото.',
  'scan.reviewTitle': 'Проверка',
  'scan.use': 'Далее',
  'scan.review':
    'Выделенные данные распознаны со страницы. Сверьте их с оригиналом, особенно срок действия.',
  'scan.otherDates': 'Даты на странице: {label}',
  'scan.retake': 'Переснять',

  'seaTime.title': 'Плавценз',
  'seaTime.emptyTitle': 'Контрактов пока нет',
  'seaTime.empty':
    'Записывайте каждый контракт, а Dittybox подсчитает дни в море и заработок.',
  'seaTime.logFirst': 'Внести первый контракт',
  'seaTime.add': 'Добавить контракт',
  'seaTime.year': 'Год',
  'seaTime.allYears': 'Все годы',
  'seaTime.totalDays': 'Всего дней в море',
  'seaTime.daysThisYear': 'Дней в этом году',
  'seaTime.daysInYear': 'Дней в море за {year}',
  'seaTime.breakdown': 'Стаж и подтверждение диплома',
  'seaTime.earningsForTax': 'Доход для налоговой',
  'seaTime.percent': '{percent, number}\u00a0%',
  'seaTime.progress': 'Ход контракта',
  'seaTime.overdue':
    'Контракт на {vessel} должен был закончиться {date} — вы уже списались?',
  'seaTime.overtaken':
    'У контракта на {vessel} нет даты списания, хотя уже начался следующий. Вы уже списались?',
  'seaTime.enterSignOff': 'Указать дату списания',

  'section.summary': 'Опыт работы',
  'section.documents': 'Сертификаты и документы',
  'section.timeline': 'Хронология судов',
  'section.seaService': 'Стаж плавания',
  'section.earnings': 'Заработок',
  'section.scans': 'Копии документов',

  'settings.title': 'Настройки',
  'settings.profile': 'Профиль',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Основные',
  'settings.defaultReminders': 'Напоминания по умолчанию',
  'settings.reminderDays': 'Дней до конца срока: {days}',
  'settings.noReminders': 'Нет',
  'settings.thisDevice': 'Это устройство',
  'settings.lock': 'Блокировка приложения',
  'settings.lockDetail':
    'Лицо, отпечаток пальца или код-пароль при запуске и после минуты отсутствия',
  'settings.lockFailed':
    'Распознать не удалось, поэтому блокировка не изменена.',
  'settings.calendar': 'Календарь',
  'settings.calendarUnset': 'Выберите, куда вносить сроки',
  'settings.sync': 'Синхронизация с iCloud',
  'settings.syncOff': 'Одни и те же записи на iPhone и iPad',
  'settings.syncNeedsPro': 'Нужна подписка Pro',
  'settings.syncedAt': 'Синхронизировано {date} в {time}',
  'settings.signedOut':
    'Войдите в iCloud и включите iCloud Drive в настройках системы.',
  'settings.full': 'Ваше хранилище iCloud заполнено.',
  'settings.unreachable':
    'Ожидание iCloud. Изменения сохранены на этом устройстве.',
  'settings.deviceFull': 'На устройстве нет места для изменений из iCloud.',
  'settings.backup': 'Резервная копия',
  'settings.backupNote':
    'Один файл со всеми записями и сканами. Храните его копию вне этого устройства.',
  'settings.export': 'Экспорт копии',
  'settings.lastBackup': 'Последняя копия: {date}',
  'settings.noBackup': 'Копий пока нет',
  'settings.exporting': 'Создаём копию…',
  'settings.exported': 'Копия сохранена',
  'settings.exportFailedTitle': 'Копия не сохранена',
  'settings.exportFailed':
    'Проверьте, есть ли свободное место здесь и там, куда вы сохраняете файл, и повторите попытку.',
  'settings.import': 'Импорт копии',
  'settings.version': 'Версия {version}',

  'statement.fileName': 'Заработок {year}',
  'statement.vessel': 'Судно',
  'statement.imo': 'ИМО',
  'statement.flag': 'Флаг',
  'statement.from': 'С',
  'statement.to': 'По',
  'statement.days': 'Дни',
  'statement.currency': 'Валюта',

  'status.expired': 'Срок истёк',
  'status.expiring': 'Истекает',
  'status.valid': 'Действует',
  'status.noExpiry': 'Бессрочно',

  'terms.days':
    '{days, plural, one {# день} few {# дня} many {# дней} other {# дня}}',
  'terms.months':
    '{months, plural, one {# месяц} few {# месяца} many {# месяцев} other {# месяца}}',
  'terms.nationality': 'Гражданство',
  'terms.rank': 'Должность',
  'terms.dateOfBirth': 'Дата рождения',
  'terms.email': 'Эл. почта',
  'terms.phone': 'Телефон',
  'terms.nearestAirport': 'Ближайший аэропорт',
  'terms.availableFrom': 'Дата готовности',
  'terms.totalSeaTime': 'Общий стаж плавания',
  'terms.byRank': 'По должностям',
  'terms.byVesselType': 'По типам судов',
  'terms.notStated': 'Не указано',
  'terms.onBoard': 'На борту',
  'terms.planned': 'Планируется',
  'terms.earned': 'Заработано',
  'terms.paid': 'Выплачено',
  'terms.unpaid': 'Не выплачено',
  'terms.earningsFormula':
    'Примерный расчёт: зарплата в месяц × дни в море ÷ 30. Валюты не пересчитываются.',

  'wrapper.saveFailedTitle': 'Последнее изменение не сохранено',
  'wrapper.saveFailed':
    'Не закрывая Dittybox, освободите место на устройстве и повторите попытку.',
  'wrapper.locked': 'Dittybox под замком',
  'wrapper.lockedHint':
    'Войдите по лицу, отпечатку пальца или код-паролю устройства.',
  'wrapper.unlock': 'Разблокировать',
  'wrapper.unlockFailed': 'Распознать не удалось.',
  'wrapper.crashTitle': 'Не удалось показать этот экран',
  'wrapper.crash': 'Ваши записи целы. Повторите попытку или вернитесь назад.',
  'wrapper.goBack': 'Назад',
};
