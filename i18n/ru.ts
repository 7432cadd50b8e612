export const ru: Record<string, string> = {
  'attachment.page': 'Страница {page}',
  'attachment.removePage': 'Удалить страницу {page}',
  'attachment.pdf':
    'PDF, {pages, plural, one {# страница} few {# страницы} many {# страниц} other {# страницы}}',
  'attachment.removePdf': 'Удалить PDF {page}',
  'attachment.pageOf': 'Стр. {page} из {pages}',
  'attachment.previous': 'Назад',
  'attachment.next': 'Далее',
  'attachment.fullScreen': 'Во весь экран',
  'attachment.missing': 'Файла нет',
  'attachment.onItsWay': 'Загрузка из iCloud',
  'attachment.notShown': 'Не удаётся показать',
  'attachment.scanPage': 'Сканировать страницу',
  'attachment.addPage': 'Добавить страницу',
  'attachment.addFile': 'Прикрепить файл',

  'attachmentViewer.title': '{number} из {count}',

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
    'Учитывается только стаж в командных должностях, и достаточно одного из условий. Решает ваша морская администрация.',
  'breakdown.byCompany': 'По компаниям',
  'breakdown.tankers': 'Танкерные подтверждения',
  'breakdown.tankersNote':
    'Для каждого нужно 3 месяца в командной должности на судах этого типа за последние пять лет.',
  'breakdown.experienceNote':
    'Стаж в компании указан в календарных годах, включая отпуска. Остальное — годы на борту.',
  'breakdown.notCounted': 'Не учтено',
  'breakdown.notCountedNote':
    'Эти контракты входят в общий стаж, но не в расчёты, которые зависят от должности или типа судна.',
  'breakdown.fiveYears': '12 месяцев за последние пять лет',
  'breakdown.sixMonths': '3 месяца за последние полгода',
  'breakdown.oil': 'Нефтяные танкеры',
  'breakdown.chemical': 'Химовозы',
  'breakdown.gas': 'Газовозы',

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
  'common.share': 'Поделиться',
  'common.import': 'Импорт',
  'common.exporting': 'Создаём копию…',
  'common.calendarFailed':
    'Не удалось обновить календарь, поэтому в нём могут быть старые даты.',
  'common.syncPaused':
    'Синхронизация приостановлена: подписка Pro закончилась.',
  'common.syncStopped':
    'В iCloud больше нет того, что сохранило это устройство: так бывает после смены учётной записи или телефона. Ничего не объединено и не отправлено. Убедитесь, что учётная запись iCloud ваша, и снова включите синхронизацию на вкладке «Настройки».',
  'common.updateThisDevice':
    'На другом вашем устройстве версия Dittybox новее. Обновите приложение и здесь, чтобы продолжить синхронизацию.',
  'common.retry': 'Повторить',
  'common.openSettings': 'Открыть настройки',
  'common.syncPending': 'Ждёт синхронизации',
  'common.restoreBackup': 'Восстановить из копии',
  'common.privacyPolicy': 'Конфиденциальность',
  'common.language': 'Язык',
  'common.noPasscode':
    'На устройстве нет блокировки экрана. Задайте код-пароль в настройках системы и повторите попытку.',

  'contract.overdue':
    'Контракт на {vessel} должен был закончиться {date} — вы уже списались?',
  'contract.stillOpen':
    'У контракта на {vessel} нет даты списания, и счёт дней продолжается. Вы уже списались?',
  'contract.enterSignOff': 'Указать дату списания',
  'contract.signOffTitle': 'Вы уже списались?',
  'contract.signOffMessage':
    'У контракта, который должен был закончиться, нет даты списания. Стаж и заработок считаются по сегодняшний день.',
  'contract.stillOnBoard': 'Я ещё на борту',
  'contract.met': 'Выполнено',
  'contract.toGo': 'Ещё {length}',
  'contract.served': 'Стаж: {length}',
  'contract.reachedOn':
    'С текущим и плановыми контрактами стаж наберётся {date}',
  'contract.notReached': 'Текущего и плановых контрактов пока не хватает.',
  'contract.nextLicence': 'Новый диплом',
  'contract.unknownRank': 'Должность не распознана. Нажмите, чтобы исправить.',
  'contract.unknownType':
    'Тип судна не распознан, поэтому оно не считается танкером. Нажмите, чтобы исправить.',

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
  'contractForm.payBasis': 'Оплата указана',
  'contractForm.totalHint':
    'Вся оплата за контракт по расчётным листкам, включая сверхурочные, отпускные, премии и зарплату на берегу.',
  'contractForm.amountNeeded': 'Укажите, сколько выплачено.',
  'contractForm.evidence': 'Подтверждающие документы',
  'contractForm.evidenceNote':
    'Страница мореходной книжки, справка о плавании, договор или расчётные листки.',
  'contractForm.repeat': 'Повторить контракт',
  'contractForm.paidStatus': 'Статус выплаты',
  'contractForm.amountPaid': 'Выплаченная сумма',
  'contractForm.moreDetails': 'Дополнительно',
  'contractForm.company': 'Компания',
  'contractForm.grossTonnage': 'Валовая вместимость',
  'contractForm.deadweight': 'Дедвейт, т',
  'contractForm.engineType': 'Тип двигателя',
  'contractForm.enginePower': 'Мощность двигателя, кВт',
  'contractForm.notes': 'Заметки',
  'contractForm.deleteTitle': 'Удалить контракт?',
  'contractForm.deleteMessage':
    'Его дни в море и заработок уйдут из итогов, а подтверждающие документы будут удалены. Это действие нельзя отменить.',

  'copies.cv': 'Резюме',
  'copies.documents': 'Документы',
  'copies.cvAndDocuments': 'Резюме и документы',
  'copies.incomplete':
    'Один из файлов документа повреждён или отсутствует на устройстве. Остальные можно открыть и отправить по одному.',

  'crop.cropTitle': 'Обрезка',
  'crop.cropConfirm': 'Готово',
  'crop.cropCancel': 'Отмена',

  'deckService.any': '{length} в палубной команде',
  'deckService.cadet': '{length} палубным кадетом',
  'deckService.officer': '{length} помощником капитана',
  'deckService.senior': '{length} старшим помощником',

  'defaultReminders.title': 'Напоминания',
  'defaultReminders.note':
    'Эти напоминания получает каждый новый документ. У добавленных ранее остаются свои.',

  'dialogs.ok': 'ОК',
  'dialogs.cancel': 'Отмена',
  'dialogs.failedTitle': 'Не получилось',
  'dialogs.failed':
    'Ваши записи не изменились. Проверьте, есть ли на устройстве свободное место, и повторите попытку.',
  'dialogs.logbookFull':
    'Записи достигли предела в {megabytes}\u00a0МБ текста, поэтому изменение не сохранено. Удалите запись или сократите длинные заметки, чтобы освободить место.',
  'dialogs.alreadyRenewed':
    'Этот документ уже обновлён. Внесите изменения в новый.',
  'dialogs.datesChanged':
    'Одну из дат изменили на другом устройстве, и теперь даты не согласуются. Откройте форму заново.',
  'dialogs.lockedMeanwhile':
    'Приложение заблокировалось раньше, чем файл был готов. Повторите попытку, не выходя из Dittybox.',
  'dialogs.notSavedThere':
    'Не удалось сохранить файл в выбранную папку. Проверьте свободное место или выберите другую.',
  'dialogs.libraryDenied':
    'У Dittybox нет доступа к вашим фото. Разрешите его в настройках системы.',
  'dialogs.noCalendar':
    'На устройстве нет календаря, в который можно добавлять события. Создайте его в приложении календаря и повторите попытку.',

  'document.daysLeft':
    '{days, plural, =0 {последний день} one {ещё # день} few {ещё # дня} many {ещё # дней} other {ещё # дня}}',
  'document.daysAgo':
    '{days, plural, one {# день назад} few {# дня назад} many {# дней назад} other {# дня назад}}',
  'document.archived': 'В архиве',
  'document.expiryBeforeIssue':
    'Срок действия не может закончиться раньше даты выдачи.',
  'document.noExpiryHint': 'Не заполняйте, если документ бессрочный.',
  'document.otherDates': 'Даты на странице: {label}',
  'document.twoReadings':
    'Эту дату можно прочитать двояко. Выберите верный вариант.',
  'document.readings': 'Варианты: {label}',
  'document.workedOut': 'По сроку действия: {date}',
  'document.whoseTitle': 'Чей это документ?',
  'document.whose':
    'Владелец документа «{title}» — {holder}. Чужой документ не входит в резюме и проверку перед рейсом, но напоминания о нём остаются.',
  'document.mine': 'Мой',
  'document.someoneElses': 'Чужой',

  'documentDetail.title': 'Документ',
  'documentDetail.edit': 'Изменить',
  'documentDetail.goneTitle': 'Этот документ удалён',
  'documentDetail.gone': 'Вернитесь к остальным документам.',
  'documentDetail.reminders': 'Напоминания',
  'documentDetail.remindersNote':
    'Напоминания приходят в 09:00 по местному времени.',
  'documentDetail.noExpiryNote':
    'Напоминания заработают, когда вы укажете срок действия.',
  'documentDetail.expiryDayNote':
    'Все даты прошли, поэтому ещё одно придёт в последний день срока в 09:00.',
  'documentDetail.noneToCome': 'Напоминаний больше не будет.',
  'documentDetail.sharePdf': 'Отправить PDF',
  'documentDetail.scanNext': 'Ещё скан',
  'documentDetail.inCv': 'Показывать в резюме',
  'documentDetail.someoneElses': 'Чужой документ',
  'documentDetail.someoneElsesDetail':
    'Не входит в резюме и проверку перед рейсом',
  'documentDetail.archiveTitle': 'Убрать документ в архив?',
  'documentDetail.archiveMessage':
    'Напоминания о нём прекратятся. Документов у вас больше лимита бесплатной версии ({documents}), поэтому вернуть его можно будет только с Pro.',
  'documentDetail.bringOldBackTitle': 'Вернуть старый документ?',
  'documentDetail.bringOldBackMessage':
    'Вы удалили новый документ. Тот, который он заменил, лежит в архиве без напоминаний.',
  'documentDetail.bringOldBack': 'Вернуть',
  'documentDetail.leaveArchived': 'Оставить в архиве',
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
  'documentField.scans': 'Сканы и файлы',

  'documentForm.addTitle': 'Документ',
  'documentForm.editTitle': 'Документ',
  'documentForm.renewTitle': 'Обновление',
  'documentForm.nothingRead': 'Текст не распознан, заполните вручную',
  'documentForm.renewing':
    'Отсканируйте новый документ или введите его номер и даты. После сохранения старый уйдёт в архив.',
  'documentForm.renewAnywayTitle': 'Заменить старый документ?',
  'documentForm.renewalHasNoExpiry':
    'У нового документа не указан срок действия. Старый уйдёт в архив, и напоминаний не будет ни об одном из них.',
  'documentForm.renewalIsNotLater':
    'Новый документ истекает не позже старого. Проверьте его срок действия.',
  'documentForm.removeExpiryTitle': 'Удалить срок действия?',
  'documentForm.removeExpiry':
    'Без него напоминаний об этом документе не будет.',
  'documentForm.renewAnyway': 'Всё равно сохранить',

  'documents.title': 'Документы',
  'documents.add': 'Добавить',
  'documents.scan': 'Скан',
  'documents.emptyTitle': 'Документов пока нет',
  'documents.empty':
    'Отсканируйте сертификат или добавьте его вручную. Dittybox предупредит за несколько недель до окончания срока.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'В архиве',
  'documents.importFolder': 'Импорт PDF и фото',
  'documents.filter': 'Фильтр по категории',
  'documents.allCategories': 'Все',
  'documents.details': 'Подробнее',
  'documents.syncStoppedTitle': 'Синхронизация отключилась',
  'documents.syncStopped':
    'Синхронизация отключилась: в iCloud больше нет записей этого устройства.',
  'documents.backupDue': 'Части записей нет в резервной копии.',
  'documents.backUp': 'Сохранить',
  'documents.mayPause': 'Android может приостановить напоминания в рейсе.',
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
    'За этот год заработка нет. Он появится, когда у контракта будут оплата и дни в море.',
  'earnings.notDaysAbroad':
    'Дни в море — не то же, что дни за границей. Их налоговая считает по своим правилам.',

  'engineService.any': '{length} в машинной команде',
  'engineService.cadet': '{length} машинным кадетом',
  'engineService.officer': '{length} механиком',
  'engineService.senior': '{length} вторым механиком',

  'form.requiredLabel': '{label}, обязательное поле',
  'form.required': 'Заполните это поле.',
  'form.tooLong': 'Максимум символов: {max, number}.',
  'form.chooseDate': 'Выбрать дату: {label}',
  'form.datePlaceholder': 'дд.мм.гг',
  'form.notADate':
    'Введите день, месяц и год, например 12.3.27, или выберите в календаре.',
  'form.impossibleDate':
    'Дата должна быть между {earliest} и {latest} — проверьте год.',
  'form.clearField': 'Очистить: {label}',
  'form.notANumber': 'Введите число, только цифрами.',
  'form.ambiguous':
    'Неясно, тысячи это или дробь. Если тысячи, уберите разделитель. Если дробь, добавьте ноль в конце.',
  'form.tooManyDecimals':
    '{digits, plural, =0 {Введите целое число.} one {Не более # знака после запятой.} few {Не более # знаков после запятой.} many {Не более # знаков после запятой.} other {Не более # знака после запятой.}}',
  'form.tooLarge': 'Слишком большое число.',
  'form.done': 'Готово',
  'form.choose': 'Выбрать',
  'form.suggestions': 'Подсказки: {label}',
  'form.discardTitle': 'Не сохранять изменения?',
  'form.discardMessage': 'Введённые здесь данные не сохранены.',
  'form.discard': 'Не сохранять',
  'form.keepEditing': 'Продолжить ввод',

  'goalForm.title': 'Ваша цель',
  'goalForm.licence': 'Диплом',
  'goalForm.since': 'Начало отсчёта стажа',
  'goalForm.sinceHint':
    'Обычно это дата выдачи нынешнего диплома. Не заполняйте, чтобы учесть весь стаж.',
  'goalForm.ownRules': 'Нормы вашей администрации',
  'goalForm.ownRulesNote':
    'Нормы администраций различаются. Если поле пустое, берётся обычное значение.',
  'goalForm.months': 'Нужно месяцев',
  'goalForm.otherMonths': 'Месяцев по другому варианту',
  'goalForm.partMonths': 'Из них в старшей должности',
  'goalForm.usually': 'Обычно {requirement}.',
  'goalForm.monthsRange': 'Введите целое число от 1 до {max}.',
  'goalForm.leastTonnage': 'Мин. валовая вместимость',
  'goalForm.leastPower': 'Мин. мощность двигателя, кВт',
  'goalForm.followRank': 'Снова по моей должности',

  'importContracts.title': 'Импорт стажа',
  'importContracts.introTitle': 'Из вашей таблицы',
  'importContracts.intro':
    'Выберите файл Excel, OpenDocument, CSV или текстовый, например свою последнюю анкету. Ничего не изменится, пока вы не просмотрите результат.',
  'importContracts.chooseFile': 'Выбрать файл',
  'importContracts.pasted': 'Или вставьте строки с заголовками',
  'importContracts.readPasted': 'Прочитать строки',
  'importContracts.refused': 'Не удалось прочитать',
  'importContracts.dateOrder': '{text} — это какая дата?',
  'importContracts.dateOrderNote': 'Так же будут прочитаны все даты в файле.',
  'importContracts.answerFirst': 'Сначала выберите, как читать даты.',
  'importContracts.currency': 'Валюта зарплаты',
  'importContracts.newContracts': 'Новые контракты',
  'importContracts.known':
    '{count, plural, one {# контракт уже есть и будет пропущен.} few {# контракта уже есть и будут пропущены.} many {# контрактов уже есть и будут пропущены.} other {# контракта уже есть и будут пропущены.}}',
  'importContracts.noneFound':
    'Контракты не найдены. Укажите ниже, в каких столбцах судно и дата посадки, или выберите другой файл.',
  'importContracts.columns': 'Столбцы',
  'importContracts.column': 'Столбец {number}',
  'importContracts.holds': 'В этом столбце',
  'importContracts.ignored': 'Не импортируется',
  'importContracts.problems': 'Не прочитано ({count, number})',
  'importContracts.contracts': 'Контракты ({count, number})',
  'importContracts.rowSkipped': 'Строка {row} пропущена',
  'importContracts.valueSkipped': 'Строка {row} добавится без этого значения',
  'importContracts.import':
    'Добавить {count, plural, one {# контракт} few {# контракта} many {# контрактов} other {# контракта}}',
  'importContracts.another': 'Выбрать другой файл',

  'importDocuments.title': 'Импорт',
  'importDocuments.introTitle': 'Вся папка за один раз',
  'importDocuments.intro':
    'Выберите все свои сертификаты в виде PDF или фото. Они распознаются на этом устройстве, а перед сохранением вы проверите список.',
  'importDocuments.limits':
    'Каждый файл — до {megabytes}\u00a0МБ и {pages} стр. Файлы также можно отправить в Dittybox из почты или мессенджера.',
  'importDocuments.chooseFiles': 'Выбрать файлы',
  'importDocuments.choosePhotos': 'Выбрать фото',
  'importDocuments.photo': 'Фото {number}',
  'importDocuments.untitled': 'Документ без названия',
  'importDocuments.reading': 'Распознаём файлы…',
  'importDocuments.readingCount': '{done, number} из {count, number}',
  'importDocuments.saving': 'Сохраняем…',
  'importDocuments.known':
    '{count, plural, one {# файл уже есть и был пропущен.} few {# файла уже есть и были пропущены.} many {# файлов уже есть и были пропущены.} other {# файла уже есть и были пропущены.}}',
  'importDocuments.needALook': 'Нужно проверить ({count, number})',
  'importDocuments.ready': 'Готово ({count, number})',
  'importDocuments.attach': 'Прикрепить к документу «{title}»',
  'importDocuments.renew': 'Сохранить взамен документа «{title}»',
  'importDocuments.archive': 'Поместить в архив: есть более новый',
  'importDocuments.split':
    'Разделить на {count, plural, one {# документ} few {# документа} many {# документов} other {# документа}}',
  'importDocuments.saveAll': 'Сохранить все ({count, number})',
  'importDocuments.uncheckedTitle': 'Сохранить без проверки?',
  'importDocuments.uncheckedExpiry':
    'У {count, plural, one {# документа} few {# документов} many {# документов} other {# документа}} не найден срок действия. Такие документы сохраняются со статусом «Бессрочно» и без напоминаний.',
  'importDocuments.uncheckedDates':
    'У {count, plural, one {# документа} few {# документов} many {# документов} other {# документа}} могут быть неверны даты, а с ними и напоминания.',
  'importDocuments.saveAnyway': 'Всё равно сохранить',
  'importDocuments.checkFirst': 'Сначала проверить',

  'importItem.title': 'Проверка',
  'importItem.done': 'Готово',
  'importItem.pages': 'Страницы',
  'importItem.join': 'Добавить страницы другого документа',
  'importItem.splitHere': 'Новый документ со страницы {page}',
  'importItem.splitAll': 'Сделать каждую страницу документом',
  'importItem.remove': 'Не импортировать',

  'importWarning.severalDocuments': 'Похоже, здесь несколько документов',
  'importWarning.noTitle': 'Название не найдено',
  'importWarning.noExpiry': 'Срок действия не найден',
  'importWarning.ambiguousDate': 'Дату можно прочитать двояко',

  'joining.title': 'Готовы к рейсу?',
  'joining.contract': 'Контракт',
  'joining.offer': 'Предложение',
  'joining.joiningDate': 'Дата посадки',
  'joining.length': 'Срок в месяцах',
  'joining.endDate': 'Или точная дата окончания',
  'joining.inThePast': 'Эта дата уже прошла.',
  'joining.beforeJoiningDate': 'Эта дата не может быть раньше даты посадки.',
  'joining.enterDates':
    'Чтобы проверить документы, укажите даты не раньше сегодняшней.',
  'joining.more': 'и ещё {count, number}',
  'joining.allLast': 'Все сроки в порядке',
  'joining.someLapse':
    '{count, plural, one {Срока # документа не хватит} few {Срока # документов не хватит} many {Срока # документов не хватит} other {Срока # документа не хватит}}',
  'joining.beforeJoining': 'Истекает до посадки',
  'joining.onBoard': 'Истекает в рейсе',
  'joining.tooSoonAfter': 'Мало запаса после списания',
  'joining.margins':
    'Контракты продлевают, поэтому паспорт должен действовать ещё шесть месяцев после списания, а остальные документы — 30 дней.',

  'licence.deckOfficer': 'Вахтенный помощник',
  'licence.chiefMate': 'Старший помощник',
  'licence.master': 'Капитан',
  'licence.engineerOfficer': 'Вахтенный механик',
  'licence.secondEngineer': 'Второй механик',
  'licence.chiefEngineer': 'Старший механик',
  'licence.deckRating': 'Вахтенный матрос',
  'licence.engineRating': 'Вахтенный моторист',
  'licence.ableDeck': 'Квалифицированный матрос',
  'licence.ableEngine': 'Квалифицированный моторист',

  'missing.passport': 'Не внесён паспорт со сроком действия',
  'missing.medical': 'Не внесена медкомиссия со сроком действия',

  'nextLicence.change': 'Изменить',
  'nextLicence.decides':
    'Какой стаж засчитать, решает ваша морская администрация.',
  'nextLicence.eitherRoute': 'Достаточно одного из вариантов.',
  'nextLicence.workshop':
    'Практика в мастерских тоже засчитывается, но здесь не учтена.',
  'nextLicence.onceQualified':
    'Учитывается только стаж после получения свидетельства вахтенного матроса или моториста. Нажмите «Изменить» и укажите эту дату.',
  'nextLicence.since': 'Отсчёт с {date}',
  'nextLicence.ofWhich': '{all}, из них {part}',
  'nextLicence.leastTonnage': '{service} на судах от {size, number}\u00a0GT',
  'nextLicence.leastPower': '{service} на судах от {size, number}\u00a0кВт',
  'nextLicence.counted': 'Учтено ({count, number})',
  'nextLicence.notCounted': 'Не учтено ({count, number})',
  'nextLicence.noTonnage': 'Вместимость не указана',
  'nextLicence.noPower': 'Мощность двигателя не указана',
  'nextLicence.tonnageTooSmall': 'Вместимость слишком мала',
  'nextLicence.powerTooSmall': 'Мощность двигателя слишком мала',
  'nextLicence.otherRank':
    'Эта должность не идёт в зачёт по ближайшему варианту',
  'nextLicence.tooEarly': 'Раньше начала отсчёта стажа',
  'nextLicence.noEvidence': 'Нет подтверждающих документов',
  'nextLicence.noGoalTitle': 'Для вашей должности следующая ступень неизвестна',
  'nextLicence.noGoal': 'Нажмите «Изменить» и выберите диплом.',

  'onboarding.welcome': 'Добро пожаловать на борт',
  'onboarding.promise':
    'Сертификаты, напоминания и плавценз в одном месте. Не нужны ни учётная запись, ни связь.',
  'onboarding.aboutYou': 'О вас',
  'onboarding.reminders': 'Напоминать о сроках',
  'onboarding.start': 'Начать',

  'owner.promptTitle': 'Подтвердите, что это вы',
  'owner.promptCancel': 'Отмена',

  'paidStatus.unpaid': 'Не выплачено',
  'paidStatus.partial': 'Выплачена часть',
  'paidStatus.paid': 'Выплачено',

  'parts.search': 'Поиск',
  'parts.clearSearch': 'Очистить поиск',
  'parts.noMatches': 'Ничего не найдено',
  'parts.noMatchesHint': 'Проверьте написание или сократите запрос.',
  'parts.calendarDenied':
    'Нет доступа к календарю, поэтому сроки действия нельзя ни добавить в него, ни обновить.',
  'parts.freeLimit': '{count, number} из {limit, number} в бесплатной версии',
  'parts.overFreeLimit':
    'Чтобы добавить больше {limit, number}, нужна подписка Pro',
  'parts.exported': 'Копия сохранена',
  'parts.exportedHint': 'Храните копию вне этого устройства.',
  'parts.exportedWithout':
    '{count, plural, one {Пропущен # скан или файл} few {Пропущено # скана или файла} many {Пропущено # сканов или файлов} other {Пропущено # скана или файла}} из-за повреждения или отсутствия на устройстве.',
  'parts.exportFailedTitle': 'Копия не сохранена',
  'parts.exportFailed':
    'Не удалось записать файл на устройство. Проверьте, есть ли свободное место, и повторите попытку.',
  'parts.yearStart': 'Начало налогового года',

  'pay.monthlyWage': 'Зарплата в месяц',
  'pay.dayRate': 'Ставка в день',
  'pay.totalPay': 'Фактическая сумма',

  'payBasis.monthlyWage': 'За месяц',
  'payBasis.dayRate': 'За день',
  'payBasis.totalPay': 'За контракт',

  'person.fullName': 'Имя и фамилия',
  'person.fullNameHint': 'Как в загранпаспорте.',

  'privacy.nothingTitle': 'Мы ничего не собираем',
  'privacy.nothing':
    'В Dittybox нет учётной записи, сервера, рекламы и аналитики. Мы не видим ни ваших документов, ни стажа, ни того, как вы пользуетесь приложением.',
  'privacy.deviceTitle': 'Ваши данные остаются у вас',
  'privacy.device':
    'Текст сканов и файлов распознаётся на этом устройстве. Dittybox никуда их не отправляет, кроме вашего iCloud, если вы включите синхронизацию на iPhone или iPad. Они также попадают в системную резервную копию iPhone и переносятся с телефона на телефон. В системную копию Android попадают записи без сканов, и только если она защищена сквозным шифрованием.',
  'privacy.sharingTitle': 'Вы решаете, чем делиться',
  'privacy.sharing':
    'Резервная копия, PDF, таблица или страница попадают только туда, куда вы их отправите, и не шифруются. В напоминании и событии календаря видны название и срок действия документа, а календарь может синхронизировать события со своей учётной записью.',
  'privacy.othersTitle': 'Apple и Google',
  'privacy.others':
    'В iOS текст распознаёт сама система. В Android это делает Google ML Kit внутри приложения, у которого нет разрешения на доступ в интернет. Покупки обрабатывают App Store или Google Play на своих условиях.',
  'privacy.deletingTitle': 'Удаление',
  'privacy.deleting':
    'Сканы и файлы удалённой записи сразу стираются с устройства. Остальное стирается через 30 дней, в том числе из iCloud при следующей синхронизации каждого устройства; остаются только случайный идентификатор и время удаления. Если повреждённые данные приходится заменить, их копия со сканами хранится на устройстве 30 дней. При удалении приложения все его данные стираются с устройства. Последняя копия устройства, которое больше не синхронизируется, остаётся в вашем iCloud, пока вы не удалите там данные Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Место для всей карьеры',
  'pro.freeTier':
    'Лимит бесплатной версии: документов — {documents}, контрактов — {contracts}.',
  'pro.unlimited': 'Документы и контракты без ограничений',
  'pro.reminders': 'Сколько угодно напоминаний',
  'pro.share': 'Отправка резюме и всех копий за один раз',
  'pro.trialEnds': 'Он закончится {date}',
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

  'proReason.documents':
    'Лимит документов в бесплатной версии — {documents}. С Pro можно добавить больше.',
  'proReason.contracts':
    'Лимит контрактов в бесплатной версии — {contracts}. С Pro можно добавить больше.',
  'proReason.rulesOfDocument':
    'В бесплатной версии напоминание можно добавить только к документу, у которого их нет.',
  'proReason.defaultRules':
    'Лимит напоминаний по умолчанию в бесплатной версии — {defaultRules}.',
  'proReason.report':
    'В бесплатной версии резюме можно посмотреть, а с Pro — отправить.',
  'proReason.send':
    'В бесплатной версии документы отправляются по одному. С Pro можно отправить сразу несколько, а также резюме.',
  'proReason.sync': 'Синхронизация с iCloud входит в Pro.',

  'proState.none': 'Бесплатная версия',
  'proState.trial': 'Идёт пробный период',
  'proState.active': 'Подписка Pro активна',
  'proState.expired': 'Подписка Pro закончилась',

  'profile.title': 'Профиль',
  'profile.forAgencies': 'Для крюинговых агентств',
  'profile.forAgenciesNote':
    'Эти данные стоят в начале резюме и больше нигде не используются.',
  'profile.badEmail': 'Проверьте адрес. Он должен иметь вид name@example.com.',
  'profile.more': 'Фото и данные для анкет',
  'profile.photo': 'Фото',
  'profile.choosePhoto': 'Выбрать фото',
  'profile.removePhoto': 'Удалить фото',

  'recordKind.documents': 'Документы',
  'recordKind.reminderRules': 'Напоминания',
  'recordKind.contracts': 'Контракты',
  'recordKind.attachments': 'Сканы и файлы',
  'recordKind.profile': 'Профиль и настройки',

  'recovery.logbookTitle': 'Не удалось открыть ваши записи',
  'recovery.deviceTitle': 'Не удалось открыть настройки для этого устройства',
  'recovery.unreadable':
    'Хранилище устройства не отвечает. Ничего не изменено. Повторите попытку или перезагрузите устройство.',
  'recovery.corrupt': 'Сохранённые данные повреждены. Ничего не изменено.',
  'recovery.newerVersion':
    'Эти данные сохранены более новой версией Dittybox. Ничего не изменено. Обновите приложение, чтобы открыть их.',
  'recovery.reset': 'Сбросить эти настройки',
  'recovery.resetNote':
    'Документы, сканы и контракты не затрагиваются. Сброс отключит только блокировку приложения, синхронизацию и обновление календаря.',
  'recovery.retryFailed': 'Это не помогло. Данные по-прежнему не открываются.',
  'recovery.restoreProTitle': 'Нужно восстановить Pro',
  'recovery.restorePro':
    'Если у вас есть Pro, запись о подписке пропала вместе с настройками. Она вернётся, когда вы откроете Dittybox при наличии связи или нажмёте «Восстановить покупки».',
  'recovery.leftOut': 'Повреждено и пропущено',
  'recovery.openReadable': 'Открыть уцелевшее',
  'recovery.afresh': 'Начать заново',
  'recovery.afreshTitle': 'Начать с чистого листа?',
  'recovery.afreshMessage':
    'Если синхронизация включена, записи вернутся из iCloud. Иначе их больше не будет в приложении.',
  'recovery.keptNote':
    'В любом случае копия повреждённых данных со сканами останется на устройстве на {days, plural, one {# день} few {# дня} many {# дней} other {# дня}}.',

  'refusedFile.notCopied':
    'Не удалось получить. Сначала скачайте файл на устройство.',
  'refusedFile.notRead':
    'Не удалось прочитать. Проверьте, есть ли место на устройстве.',
  'refusedFile.otherType': 'Не PDF и не изображение',
  'refusedFile.damaged': 'Повреждён и не открывается',
  'refusedFile.password':
    'Защищён паролем. Сохраните копию без пароля и добавьте её.',
  'refusedFile.tooLarge': 'Больше {megabytes}\u00a0МБ',
  'refusedFile.tooManyPages': 'Больше {pages} стр.',

  'reminders.channel': 'Напоминания о сроках',
  'reminders.expires':
    '{days, plural, =0 {Срок истекает сегодня, {date}} one {Срок истекает через # день, {date}} few {Срок истекает через # дня, {date}} many {Срок истекает через # дней, {date}} other {Срок истекает через # дня, {date}}}',
  'reminders.noticeTitle': 'Откройте Dittybox',
  'reminders.noticeBody':
    'Один из документов требует внимания. Откройте приложение, чтобы посмотреть его и дальше получать напоминания.',

  'report.title': 'Резюме моряка',
  'report.preview': 'Образец',
  'report.asOf': 'Статусы и стаж по состоянию на {date}',
  'report.continued': '{title} (продолжение)',
  'report.rankSought': 'Желаемая должность: {rank}',
  'report.presentRank': 'Текущая должность',
  'report.availability': 'Готовность',
  'report.availableNow': 'В любое время',
  'report.keyDocuments': 'Основные документы',
  'report.courses': 'Сертификаты и курсы ПДНВ',
  'report.otherDocuments': 'Прочие курсы и документы',
  'report.document': 'Документ',
  'report.issuer': 'Кем выдан',
  'report.number': 'Номер',
  'report.issued': 'Выдан',
  'report.expires': 'Срок до',
  'report.status': 'Статус',
  'report.total': 'Общий стаж плавания: {duration}',
  'report.contractCount':
    '{count, plural, one {# контракт} few {# контракта} many {# контрактов} other {# контракта}}',
  'report.vesselCount':
    '{count, plural, one {# судно} few {# судна} many {# судов} other {# судна}}',
  'report.vessel': 'Судно',
  'report.formerly': 'бывш. {names}',
  'report.type': 'Тип',
  'report.flag': 'Флаг',
  'report.grossTonnage': 'GT',
  'report.deadweight': 'DWT',
  'report.engine': 'Главный двигатель',
  'report.power': '{value} кВт',
  'report.company': 'Компания',
  'report.signOn': 'Посадка',
  'report.signOff': 'Списание',
  'report.days': 'Дни',
  'report.monthsAndDays': '{months} м {days} д',
  'report.earlierRanks': 'Прежние должности',
  'report.currency': 'Валюта',
  'report.nothingYet': 'Документы и стаж плавания пока не внесены.',

  'reportPreview.title': 'Просмотр',
  'reportPreview.making': 'Создаём PDF…',
  'reportPreview.failedTitle': 'Не удалось создать PDF',
  'reportPreview.failed':
    'Проверьте, есть ли на устройстве свободное место, и повторите попытку.',
  'reportPreview.noSectionsTitle': 'Нечего печатать',
  'reportPreview.chooseSections': 'Выбрать разделы',
  'reportPreview.notShown': 'PDF создан, но показать его здесь не удалось.',
  'reportPreview.summary': 'Резюме в PDF: {name}. Разделы: {sections}',
  'reportPreview.previewOnly':
    'Это образец. С Pro можно отправить PDF без водяного знака.',

  'reportTab.title': 'Отчёт',
  'reportTab.firstPage': 'Первая страница вашего резюме',
  'reportTab.notShown':
    'Не удалось показать страницу. Нажмите, чтобы открыть просмотр.',
  'reportTab.contact': 'Имя и контакты',
  'reportTab.contactMissing':
    'Укажите почту или телефон, чтобы агентства могли с вами связаться',
  'reportTab.language': 'Язык отчёта',
  'reportTab.sections': 'Разделы',
  'reportTab.sectionsNote':
    'Заметки и документы из архива в отчёт не попадают.',
  'reportTab.joinHitches': 'Объединять рейсы',
  'reportTab.joinHitchesDetail':
    'Контракты подряд в одной должности на одном судне идут одной строкой',
  'reportTab.send': 'Отправить документы',
  'reportTab.preview': 'Посмотреть PDF',

  'restore.empty': 'Файл пуст.',
  'restore.notUtf8':
    'Это не текст в кодировке UTF-8. Выберите файл .json в том виде, в каком он был экспортирован из Dittybox.',
  'restore.notJson':
    'Это не JSON. Выберите файл .json, экспортированный из Dittybox.',
  'restore.cutOff':
    'Файл неполный или повреждён. Скопируйте или скачайте его заново.',
  'restore.otherFormat': 'Это файл JSON, но не резервная копия Dittybox.',
  'restore.newerVersion':
    'Эта копия создана более новой версией Dittybox. Обновите приложение и повторите попытку.',
  'restore.badValue': 'Значение в файле отсутствует или неверно: {place}',
  'restore.tooMuchData':
    'В файле намного больше записей, чем вмещает Dittybox.',
  'restore.fileTooLarge': 'Один из сканов в файле больше {megabytes}\u00a0МБ.',
  'restore.title': 'Импорт копии',
  'restore.introTitle': 'Выберите файл резервной копии',
  'restore.intro':
    'Dittybox проверит весь файл и покажет, что в нём. Без вашего подтверждения ничего не изменится.',
  'restore.chooseFile': 'Выбрать файл',
  'restore.checking': 'Проверяем файл…',
  'restore.restoring': 'Восстанавливаем…',
  'restore.invalid': 'Файл не подходит',
  'restore.updateTitle': 'Сначала обновите Dittybox',
  'restore.failed': 'Данные из копии не восстановлены',
  'restore.madeOn': 'Копия от {date}',
  'restore.owner': 'Имя',
  'restore.deletedHere': 'Удалено после создания копии',
  'restore.deletedHereNote': 'Отметьте, что вернуть при нажатии «Объединить».',
  'restore.profileWillChange':
    'При объединении из профиля в копии также {count, plural, one {будет взято # более новое значение} few {будут взяты # более новых значения} many {будут взяты # более новых значений} other {будут взяты # более новых значения}}.',
  'restore.merge': 'Объединить',
  'restore.mergeNote':
    'Добавит то, чего здесь нет. Если запись есть и здесь, и в копии, останется более новая.',
  'restore.mergeTitle': 'Объединить и удалить?',
  'restore.mergeMessage':
    'Согласно этой копии, часть ваших записей позже была удалена. При объединении они удалятся и здесь.\n\n{removed}',
  'restore.replace': 'Заменить всё',
  'restore.replaceNote': 'На устройстве будет ровно то, что есть в копии.',
  'restore.replaceTitle': 'Заменить всё?',
  'restore.replaceMessage':
    'Записи на этом устройстве, которых нет в копии, будут потеряны.',
  'restore.replaceSyncedMessage':
    'Синхронизация включена, поэтому записи заменятся и на других ваших устройствах. Всё, чего нет в копии, будет потеряно на каждом из них.',
  'restore.replacePausedMessage':
    'Всё, чего нет в копии, будет потеряно. Синхронизация приостановлена. Когда она возобновится, записи заменятся и на других ваших устройствах.',

  'restoreResult.title': 'Импорт копии',
  'restoreResult.restored': 'Данные восстановлены',
  'restoreResult.added': 'Добавлено',
  'restoreResult.updated': 'Обновлено',
  'restoreResult.skipped': 'Пропущено',
  'restoreResult.removed': 'Удалено',
  'restoreResult.skippedNote':
    'Запись пропускается, если на устройстве есть такая же или более новая её версия либо она была позже удалена здесь.',
  'restoreResult.calendar':
    'В вашем календаре были сроки действия. Чтобы обновлять их, Dittybox снова нужен доступ.',
  'restoreResult.done': 'Готово',

  'rules.daysBefore':
    '{days, plural, =0 {В день окончания} one {За # день} few {За # дня} many {За # дней} other {За # дня}}',
  'rules.remove': 'Удалить напоминание: {rule}',
  'rules.change': 'Изменить напоминание: {rule}',
  'rules.passed':
    '{count, plural, one {# прошедшее напоминание} few {# прошедших напоминания} many {# прошедших напоминаний} other {# прошедших напоминания}}',
  'rules.removeTitle': 'Удалить напоминание?',
  'rules.removeMessage':
    'Вернуть его можно будет только с Pro. Вместо этого можно изменить число дней.',
  'rules.removeConfirm': 'Удалить',
  'rules.notificationsOff': 'Уведомления выключены, напоминания не придут.',
  'rules.turnOn': 'Включить',
  'rules.failed':
    'Часть напоминаний не удалось установить. Dittybox повторяет попытку при каждом открытии.',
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
  'scan.addPage': 'Добавить страницу',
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
  'seaTime.daysLeft':
    '{days, plural, =0 {Последний день на борту} one {Остался # день} few {Осталось # дня} many {Осталось # дней} other {Осталось # дня}}',
  'seaTime.dayOnBoard': '{day, number}-й день на борту',
  'seaTime.joiningIn':
    'Посадка через {days, plural, one {# день} few {# дня} many {# дней} other {# дня}}',
  'seaTime.estimated': 'Заработок оценён по дням в море.',
  'seaTime.chooseGoal': 'Выберите следующий диплом',
  'seaTime.importSheet': 'Импорт из таблицы',
  'seaTime.shareSheet': 'Отправить таблицей',
  'seaTime.wagesTitle': 'Включить зарплату?',
  'seaTime.wagesMessage':
    'В таблице будут все контракты с их данными и вашими заметками.',
  'seaTime.withWages': 'С зарплатой',
  'seaTime.withoutWages': 'Без зарплаты',

  'section.summary': 'Опыт работы',
  'section.documents': 'Сертификаты и документы',
  'section.timeline': 'Хронология судов',
  'section.seaService': 'Стаж плавания',
  'section.earnings': 'Заработок',
  'section.personal': 'Личные данные',

  'send.title': 'Отправка',
  'send.withCv': 'Приложить резюме',
  'send.combined': 'Один общий PDF',
  'send.combinedDetail': 'Вместо отдельного PDF на каждый документ',
  'send.slowLink': 'Сжать для медленной связи',
  'send.slowLinkDetail':
    'По возможности до {slowLink}\u00a0МБ вместо {email}\u00a0МБ для почты',
  'send.evidence': 'Документы к контрактам',
  'send.archived': 'В архиве',
  'send.tickAll': 'Все: {group}',
  'send.withoutFiles':
    'В списке нет {count, plural, one {# документа} few {# документов} many {# документов} other {# документа}} без скана или файла.',
  'send.prepare': 'Подготовить ({count, number})',
  'send.nothingTicked': 'Отметьте хотя бы один документ или приложите резюме.',
  'send.preparing': 'Создаём PDF…',
  'send.back': 'Изменить выбор',
  'send.files': 'Файлы ({count, number})',
  'send.total': 'Общий размер',
  'send.megabytes': '{size}\u00a0МБ',
  'send.tooLarge': 'Не помещается в {megabytes}\u00a0МБ. Самые большие:',
  'send.incomplete':
    'Повреждённые или отсутствующие на устройстве файлы пропущены в документах:',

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
  'settings.damaged':
    'Записи другого устройства в iCloud повреждены. Откройте на нём Dittybox, чтобы их исправить.',
  'settings.unexpected':
    'Сбой синхронизации в Dittybox. Изменения сохранены на этом устройстве, попытка повторится.',
  'settings.deviceFull': 'На устройстве нет места для изменений из iCloud.',
  'settings.backup': 'Резервная копия',
  'settings.backupNote':
    'Один файл со всеми записями и сканами. Храните его копию вне этого устройства.',
  'settings.export': 'Экспорт копии',
  'settings.lastBackup': 'Последняя копия: {date}',
  'settings.noBackup': 'Копий пока нет',
  'settings.import': 'Импорт копии',
  'settings.version': 'Версия {version}',

  'sheetError.tooLarge':
    'Файл больше {megabytes}\u00a0МБ. Скопируйте стаж плавания в отдельный файл.',
  'sheetError.tooManyRows':
    'Строк в таблице больше, чем {rows, number}. Скопируйте стаж плавания в отдельный файл.',
  'sheetError.oldCodePage':
    'Файл в старой кодировке, поэтому буквы не определить. Откройте его в редакторе таблиц и сохраните как «CSV UTF-8» или .xlsx.',
  'sheetError.password':
    'Файл защищён паролем. Сохраните копию без пароля и выберите её.',
  'sheetError.unreadable':
    'Файл повреждён, или это не таблица. Выберите файл .xlsx, .xls, .ods, .csv или .txt.',
  'sheetError.empty': 'В таблице нет строк.',

  'sheetProblem.missing': 'Значения нет.',
  'sheetProblem.notADate': 'Это не полная дата.',
  'sheetProblem.impossibleYear': 'Год явно неверный.',
  'sheetProblem.beforeSignOn': 'Дата раньше посадки.',
  'sheetProblem.notANumber': 'Это не число.',
  'sheetProblem.ambiguous': 'Значение можно понять по-разному.',
  'sheetProblem.notRecognised': 'Значение не распознано.',
  'sheetProblem.secondPay':
    'Оплата по этому контракту взята из другого столбца.',

  'statement.fileName': 'Заработок {year}',
  'statement.vessel': 'Судно',
  'statement.imo': 'ИМО',
  'statement.flag': 'Флаг',
  'statement.from': 'С',
  'statement.to': 'По',
  'statement.days': 'Дни',
  'statement.basis': 'Основание',
  'statement.estimate': 'Оценка',
  'statement.actual': 'Факт',
  'statement.sharedDays': 'Общие дни двух контрактов',
  'statement.totalDays': 'Всего дней в море',
  'statement.total': 'Итого',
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
  'terms.rankSought': 'Желаемая должность',
  'terms.placeOfBirth': 'Место рождения',
  'terms.address': 'Адрес',
  'terms.nextOfKin': 'Ближайший родственник',
  'terms.education': 'Образование',
  'terms.spokenLanguages': 'Языки',
  'terms.height': 'Рост',
  'terms.weight': 'Вес',
  'terms.coverallSize': 'Размер комбинезона',
  'terms.shoeSize': 'Размер обуви',
  'terms.years': '{years} года',
  'terms.withCompany': 'В компании',
  'terms.inRank': 'В должности',
  'terms.onType': 'На судах этого типа',
  'terms.onTankers': 'На всех танкерах',
  'terms.totalSeaTime': 'Общий стаж плавания',
  'terms.noSections':
    'Все разделы резюме выключены. Включите хотя бы один на вкладке «Отчёт».',
  'terms.byRank': 'По должностям',
  'terms.byVesselType': 'По типам судов',
  'terms.notStated': 'Не указано',
  'terms.onBoard': 'На борту',
  'terms.planned': 'Планируется',
  'terms.earned': 'Заработано',
  'terms.paid': 'Выплачено',
  'terms.unpaid': 'Не выплачено',
  'terms.earningsFormula':
    'Оценка: зарплата в месяц × дни в море ÷ 30 или ставка в день × дни в море. Фактическая сумма распределяется по дням контракта. Валюты не пересчитываются.',

  'title.medical': 'Медицинское свидетельство моряка I/9',
  'title.vaccination': 'Международное свидетельство о вакцинации',
  'title.drugTest': 'Тест на наркотики и алкоголь',
  'title.passport': 'Паспорт',
  'title.identityCard': 'Удостоверение личности',
  'title.residencePermit': 'Вид на жительство',
  'title.visa': 'Виза',
  'title.crewVisa': 'Виза США C1/D',
  'title.schengenVisa': 'Шенгенская виза',
  'title.australianVisa': 'Австралийская виза моряка (MCV)',
  'title.visitorVisa': 'Виза США B1/B2',
  'title.seamansBook': 'Мореходная книжка',
  'title.identity': 'Удостоверение личности моряка',
  'title.cook': 'Свидетельство судового повара',
  'title.agreement': 'Трудовой договор моряка',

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
