export const pl: Record<string, string> = {
  'breakdown.title': 'Podsumowanie',
  'breakdown.method': 'Sposób liczenia',
  'breakdown.calendar': 'Kalendarzowo',
  'breakdown.calendarNote':
    'Pełne miesiące kalendarzowe każdego okresu na morzu, a pozostałe dni po 30 na miesiąc. Tak liczy brytyjska MCA.',
  'breakdown.thirtyDay': 'Po 30 dni',
  'breakdown.thirtyDayNote':
    'Wszystkie dni na morzu po 30 na miesiąc. Tak liczy Straż Wybrzeża USA.',
  'breakdown.byFlag': 'Według bandery',
  'breakdown.revalidation': 'Odnowienie dyplomu (STCW A-I/11)',
  'breakdown.revalidationNote':
    'Wystarczy jeden z warunków. O tym, która praktyka się liczy, decyduje Twoja administracja morska.',
  'breakdown.fiveYears': '12 miesięcy w ostatnich pięciu latach',
  'breakdown.sixMonths': '3 miesiące w ostatnich sześciu miesiącach',
  'breakdown.met': 'Spełniony',
  'breakdown.toGo': 'Jeszcze {length}',
  'breakdown.served': 'Wypływane: {length}',

  'category.stcw': 'Świadectwo STCW',
  'category.medical': 'Świadectwo zdrowia',
  'category.passport': 'Paszport',
  'category.visa': 'Wiza',
  'category.seamansBook': 'Książeczka żeglarska',
  'category.other': 'Inne',

  'common.cancel': 'Anuluj',
  'common.close': 'Zamknij',
  'common.save': 'Zapisz',
  'common.delete': 'Usuń',
  'common.retry': 'Ponów',
  'common.openSettings': 'Otwórz ustawienia',
  'common.syncPending': 'Czeka na synchronizację',
  'common.restoreBackup': 'Przywróć z kopii zapasowej',
  'common.privacyPolicy': 'Polityka prywatności',
  'common.language': 'Język',
  'common.noPasscode':
    'To urządzenie nie ma blokady ekranu. Ustaw kod w ustawieniach systemu i spróbuj ponownie.',

  'contractForm.addTitle': 'Nowy kontrakt',
  'contractForm.editTitle': 'Edytuj kontrakt',
  'contractForm.vessel': 'Statek',
  'contractForm.vesselName': 'Nazwa statku',
  'contractForm.imo': 'Numer IMO',
  'contractForm.imoLength': 'Numer IMO ma siedem cyfr.',
  'contractForm.imoCheckDigit':
    'Cyfra kontrolna się nie zgadza, więc w numerze może być błąd. Mimo to możesz go zapisać.',
  'contractForm.flag': 'Bandera',
  'contractForm.vesselType': 'Typ statku',
  'contractForm.service': 'Praca na statku',
  'contractForm.signOn': 'Data zamustrowania',
  'contractForm.signOff': 'Data wymustrowania',
  'contractForm.signOffHint': 'Zostaw puste, dopóki jesteś na burcie.',
  'contractForm.plannedEnd': 'Planowany koniec',
  'contractForm.beforeSignOn':
    'Ta data nie może być wcześniejsza niż data zamustrowania.',
  'contractForm.overlap':
    'Te daty nakładają się na kontrakt na {vessel}. Wspólne dni liczą się raz.',
  'contractForm.overdue':
    'Planowany koniec minął. Jesteś już po wymustrowaniu? Dopóki nie wpiszesz daty, dni liczą się dalej.',
  'contractForm.pay': 'Wynagrodzenie',
  'contractForm.currency': 'Waluta',
  'contractForm.monthlyWage': 'Stawka miesięczna',
  'contractForm.paidStatus': 'Status wypłaty',
  'contractForm.amountPaid': 'Wypłacona kwota',
  'contractForm.moreDetails': 'Więcej szczegółów',
  'contractForm.company': 'Armator',
  'contractForm.grossTonnage': 'Pojemność brutto (GT)',
  'contractForm.deadweight': 'Nośność w tonach',
  'contractForm.engineType': 'Typ silnika',
  'contractForm.enginePower': 'Moc silnika w kW',
  'contractForm.notes': 'Notatki',
  'contractForm.notANumber': 'Wpisz liczbę, samymi cyframi.',
  'contractForm.ambiguous':
    'To mogą być tysiące albo ułamek. Jeśli tysiące, pomiń separator. Jeśli ułamek, dopisz zero na końcu.',
  'contractForm.tooManyDecimals':
    '{digits, plural, =0 {Wpisz liczbę całkowitą.} one {Wpisz najwyżej # cyfrę po przecinku.} few {Wpisz najwyżej # cyfry po przecinku.} many {Wpisz najwyżej # cyfr po przecinku.} other {Wpisz najwyżej # cyfry po przecinku.}}',
  'contractForm.tooLarge': 'Ta liczba jest za duża.',
  'contractForm.deleteTitle': 'Usunąć ten kontrakt?',
  'contractForm.deleteMessage':
    'Jego dni na morzu i zarobki znikną z podsumowań. Tego nie można cofnąć.',

  'crop.cropTitle': 'Przytnij stronę',
  'crop.cropConfirm': 'Użyj',
  'crop.cropCancel': 'Anuluj',

  'defaultReminders.title': 'Przypomnienia',
  'defaultReminders.note':
    'Te przypomnienia dostaje każdy nowy dokument. Dokumenty dodane wcześniej zachowują własne.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Anuluj',
  'dialogs.failedTitle': 'Nie udało się',
  'dialogs.failed':
    'Twoje wpisy się nie zmieniły. Sprawdź, czy na urządzeniu jest wolne miejsce, i spróbuj ponownie.',
  'dialogs.logbookFull':
    'Wpisy osiągnęły limit {megabytes}\u00a0MB tekstu, więc tej zmiany nie zapisano. Skróć długie notatki, aby zrobić miejsce.',
  'dialogs.noCalendar':
    'Na tym urządzeniu nie ma kalendarza, do którego można dodawać wydarzenia. Dodaj go w aplikacji kalendarza i spróbuj ponownie.',

  'document.daysLeft':
    '{days, plural, =0 {ostatni dzień} one {jeszcze # dzień} few {jeszcze # dni} many {jeszcze # dni} other {jeszcze # dnia}}',
  'document.daysAgo':
    '{days, plural, one {od # dnia} few {od # dni} many {od # dni} other {od # dnia}}',
  'document.archived': 'W archiwum',
  'document.expiryBeforeIssue':
    'Data ważności nie może być wcześniejsza niż data wydania.',
  'document.page': 'Strona {page}',
  'document.removePage': 'Usuń stronę {page}',
  'document.imageMissing': 'Brak obrazu',
  'document.imageOnItsWay': 'Pobieranie z iCloud',
  'document.missingScans':
    '{count, plural, one {Pominięto # skan, bo jego obrazu nie ma na tym urządzeniu.} few {Pominięto # skany, bo ich obrazów nie ma na tym urządzeniu.} many {Pominięto # skanów, bo ich obrazów nie ma na tym urządzeniu.} other {Pominięto # skanu, bo obrazów nie ma na tym urządzeniu.}}',

  'documentDetail.title': 'Dokument',
  'documentDetail.edit': 'Edytuj',
  'documentDetail.goneTitle': 'Ten dokument został usunięty',
  'documentDetail.gone': 'Wróć do pozostałych dokumentów.',
  'documentDetail.reminders': 'Przypomnienia',
  'documentDetail.remindersNote':
    'Przypomnienia przychodzą o 09:00 czasu lokalnego.',
  'documentDetail.noExpiryNote':
    'Przypomnienia zaczną działać, gdy dokument będzie miał datę ważności.',
  'documentDetail.passed': 'Termin minął',
  'documentDetail.addToCalendar': 'Dodaj do kalendarza',
  'documentDetail.removeFromCalendar': 'Usuń z kalendarza',
  'documentDetail.inCalendar': 'W kalendarzu pod datą {date}',
  'documentDetail.renew': 'Odnów',
  'documentDetail.archive': 'Archiwizuj',
  'documentDetail.archiveDetail':
    'Zostaje ze skanami, ale bez przypomnień i poza raportem',
  'documentDetail.bringBack': 'Przywróć z archiwum',
  'documentDetail.deleteTitle': 'Usunąć ten dokument?',
  'documentDetail.deleteMessage':
    'Razem z nim znikną skany, przypomnienia i wydarzenie w kalendarzu. Tego nie można cofnąć.',

  'documentField.category': 'Kategoria',
  'documentField.title': 'Nazwa',
  'documentField.number': 'Numer',
  'documentField.holderName': 'Imię i nazwisko',
  'documentField.issuer': 'Organ wydający',
  'documentField.issueDate': 'Data wydania',
  'documentField.expiryDate': 'Data ważności',
  'documentField.notes': 'Notatki',
  'documentField.scans': 'Skany',

  'documentForm.addTitle': 'Nowy dokument',
  'documentForm.editTitle': 'Edytuj dokument',
  'documentForm.renewTitle': 'Odnów dokument',
  'documentForm.nothingRead':
    'Nie udało się odczytać tekstu; wpisz dane ręcznie',
  'documentForm.renewing':
    'Zeskanuj nowy dokument albo wpisz jego numer i daty. Po zapisaniu stary trafi do archiwum.',
  'documentForm.noExpiryHint': 'Zostaw puste, jeśli jest bezterminowy.',
  'documentForm.scanPage': 'Zeskanuj stronę',
  'documentForm.addPage': 'Dodaj stronę',

  'documents.title': 'Dokumenty',
  'documents.add': 'Dodaj',
  'documents.scan': 'Skanuj',
  'documents.emptyTitle': 'Nie masz jeszcze dokumentów',
  'documents.empty':
    'Zeskanuj świadectwo albo dodaj je ręcznie. Dittybox ostrzeże Cię na kilka tygodni przed końcem ważności.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'W archiwum',
  'documents.notificationsOffTitle': 'Powiadomienia są wyłączone',
  'documents.notificationsOff':
    'Dittybox nie może Cię ostrzec przed końcem ważności dokumentu.',
  'documents.turnOn': 'Włącz powiadomienia',
  'documents.remindersFailed':
    'Nie udało się ustawić części przypomnień. Dittybox ponawia próbę przy każdym otwarciu.',
  'documents.pausingTitle': 'Niech przypomnienia działają też na morzu',
  'documents.pausing':
    'Android wstrzymuje aplikacje nieużywane przez kilka miesięcy, a ich przypomnienia przestają przychodzić. W ustawieniach Androida wyłącz dla Dittybox wstrzymywanie nieużywanej aplikacji. Dla pewności dodaj też termin do kalendarza.',
  'documents.gotIt': 'Rozumiem',
  'documents.allLast': 'Wszystkie dokumenty są ważne na cały kontrakt',
  'documents.someLapse':
    '{count, plural, one {# dokument ma za krótką ważność na ten kontrakt} few {# dokumenty mają za krótką ważność na ten kontrakt} many {# dokumentów ma za krótką ważność na ten kontrakt} other {# dokumentu ma za krótką ważność na ten kontrakt}}',
  'documents.until': '{vessel}, do {date}',
  'documents.checkOffer': 'Czy dokumenty będą ważne przez cały kontrakt?',

  'earnings.title': 'Zarobki do podatku',
  'earnings.year': 'Rok podatkowy',
  'earnings.seaDays': 'Dni na morzu',
  'earnings.share': 'Wyślij zestawienie (CSV)',
  'earnings.noWages':
    'Brak zarobków w tym roku. Kontrakt liczy się, gdy ma stawkę miesięczną i dni na morzu.',

  'form.requiredLabel': '{label}, pole wymagane',
  'form.required': 'Wypełnij to pole.',
  'form.tooLong': 'Limit znaków: {max, number}.',
  'form.chooseDate': 'Wybierz datę',
  'form.clearField': 'Wyczyść: {label}',
  'form.done': 'Gotowe',
  'form.choose': 'Wybierz',
  'form.suggestions': 'Podpowiedzi: {label}',
  'form.discardTitle': 'Odrzucić zmiany?',
  'form.discardMessage': 'Wpisane tu dane nie zostały zapisane.',
  'form.discard': 'Odrzuć',
  'form.keepEditing': 'Edytuj dalej',

  'joining.title': 'Przed kontraktem',
  'joining.contract': 'Kontrakt',
  'joining.offer': 'Oferta',
  'joining.joiningDate': 'Data zamustrowania',
  'joining.length': 'Długość w miesiącach',
  'joining.allLast': 'Wszystko zachowa ważność',
  'joining.someLapse':
    '{count, plural, one {# dokument ma za krótką ważność} few {# dokumenty mają za krótką ważność} many {# dokumentów ma za krótką ważność} other {# dokumentu ma za krótką ważność}}',
  'joining.beforeJoining': 'Wygasa przed kontraktem',
  'joining.onBoard': 'Wygasa na burcie',
  'joining.tooSoonAfter': 'Za mały zapas po kontrakcie',
  'joining.margins':
    'Kontrakty się przedłużają, więc paszport powinien być ważny jeszcze sześć miesięcy po wymustrowaniu, a pozostałe dokumenty 30 dni.',

  'onboarding.welcome': 'Witaj na pokładzie',
  'onboarding.promise':
    'Świadectwa, przypomnienia i praktyka pływania w jednym miejscu. Nie potrzebujesz konta ani zasięgu.',
  'onboarding.aboutYou': 'O Tobie',
  'onboarding.reminders': 'Powiadamiaj przed końcem ważności',
  'onboarding.start': 'Zaczynamy',

  'owner.promptTitle': 'Potwierdź, że to Ty',
  'owner.promptCancel': 'Anuluj',

  'pageViewer.title': 'Strona {page} z {pages}',
  'pageViewer.share': 'Udostępnij',
  'pageViewer.previous': 'Poprzednia',
  'pageViewer.next': 'Następna',

  'paidStatus.unpaid': 'Niewypłacone',
  'paidStatus.partial': 'Wypłacona część',
  'paidStatus.paid': 'Wypłacone',

  'parts.search': 'Szukaj',
  'parts.clearSearch': 'Wyczyść wyszukiwanie',
  'parts.noMatches': 'Nic nie znaleziono',
  'parts.noMatchesHint': 'Sprawdź pisownię albo wpisz mniej słów.',
  'parts.calendarDenied':
    'Dostęp do kalendarza jest wyłączony, więc nie można w nim dodawać ani aktualizować dat ważności.',
  'parts.yearStart': 'Początek roku podatkowego',

  'person.fullName': 'Imię i nazwisko',
  'person.fullNameHint': 'Tak jak w paszporcie.',

  'privacy.nothingTitle': 'Nie zbieramy żadnych danych',
  'privacy.nothing':
    'Dittybox nie ma konta, serwera, reklam ani naszej analityki. Nigdy nie widzimy Twoich dokumentów, Twojej praktyki pływania ani tego, jak korzystasz z aplikacji.',
  'privacy.deviceTitle': 'Twoje dane zostają u Ciebie',
  'privacy.device':
    'Tekst ze skanów jest odczytywany na tym urządzeniu. Dittybox nie wysyła obrazów ani tekstu nigdzie poza Twoim własnym iCloud, jeśli włączysz synchronizację na iPhonie lub iPadzie. Może je też objąć kopia zapasowa samego urządzenia lub przenoszenie danych z telefonu na telefon.',
  'privacy.sharingTitle': 'Ty decydujesz, co udostępniasz',
  'privacy.sharing':
    'Kopia zapasowa, PDF, zestawienie lub strona trafiają tylko tam, dokąd je wyślesz, i nie są szyfrowane. Przypomnienie lub wydarzenie w kalendarzu pokazuje nazwę i datę ważności dokumentu, a kalendarz może synchronizować wydarzenia z własnym kontem.',
  'privacy.othersTitle': 'Google i sklepy',
  'privacy.others':
    'Rozpoznawanie tekstu korzysta z ML Kit firmy Google. W systemie iOS ta biblioteka wysyła do Google własne dane o użyciu, takie jak model urządzenia, czasy działania i identyfikator instalacji, ale nigdy nie wysyła Twoich obrazów ani ich tekstu. Na Androidzie Dittybox nie ma uprawnienia do korzystania z internetu. Zakupy obsługuje App Store lub Google Play na własnych warunkach.',
  'privacy.deletingTitle': 'Usuwanie',
  'privacy.deleting':
    'Skany usuniętego dokumentu znikają z urządzenia od razu. Reszta usuniętego wpisu jest wymazywana po 30 dniach, także z iCloud przy następnej synchronizacji każdego urządzenia; zostają tylko losowy identyfikator i czas usunięcia. Usunięcie aplikacji wymazuje z urządzenia wszystkie jej dane. Urządzenie, które już się nie synchronizuje, zostawia ostatnią kopię w Twoim iCloud, dopóki nie usuniesz stamtąd danych Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Miejsce na całą karierę',
  'pro.freeTier':
    'Wersja bezpłatna mieści {documents, plural, one {# dokument} few {# dokumenty} many {# dokumentów} other {# dokumentu}} i {contracts, plural, one {# kontrakt} few {# kontrakty} many {# kontraktów} other {# kontraktu}}.',
  'pro.unlimited': 'Dokumenty i kontrakty bez limitu',
  'pro.reminders': 'Tyle przypomnień, ile potrzebujesz',
  'pro.share': 'Udostępnianie CV w PDF',
  'pro.sync': 'Synchronizacja iPhone’a i iPada przez Twój iCloud',
  'pro.contacting': 'Łączenie ze sklepem…',
  'pro.perDay':
    '{count, plural, one {{price} dziennie} few {{price} co # dni} many {{price} co # dni} other {{price} co # dnia}}',
  'pro.perWeek':
    '{count, plural, one {{price} tygodniowo} few {{price} co # tygodnie} many {{price} co # tygodni} other {{price} co # tygodnia}}',
  'pro.perMonth':
    '{count, plural, one {{price} miesięcznie} few {{price} co # miesiące} many {{price} co # miesięcy} other {{price} co # miesiąca}}',
  'pro.perYear':
    '{count, plural, one {{price} rocznie} few {{price} co # lata} many {{price} co # lat} other {{price} co # roku}}',
  'pro.trialThen':
    '{days, plural, one {# dzień} few {# dni} many {# dni} other {# dnia}} bezpłatnie, potem {price}',
  'pro.startTrial': 'Wypróbuj bezpłatnie',
  'pro.subscribe': 'Subskrybuj',
  'pro.restore': 'Przywróć zakupy',
  'pro.manage': 'Zarządzaj subskrypcją',
  'pro.unreachableTitle': 'Brak połączenia ze sklepem',
  'pro.unreachable':
    'Sprawdź połączenie i konto w sklepie, a potem spróbuj ponownie.',
  'pro.pending':
    'Zakup jest w toku. Pro włączy się, gdy tylko sklep potwierdzi płatność.',
  'pro.nothingToRestore': 'To konto w sklepie nie ma aktywnej subskrypcji Pro.',
  'pro.lapsed':
    'Subskrypcja Pro wygasła. Wszystkie wpisy nadal możesz przeglądać i edytować, a wszystkie przypomnienia wciąż przychodzą.',
  'pro.renewal':
    'Opłata jest pobierana z Twojego konta w sklepie, po bezpłatnym okresie próbnym, jeśli taki przysługuje. Subskrypcja odnawia się automatycznie w podanej cenie, chyba że anulujesz ją na koncie w sklepie co najmniej 24 godziny przed końcem okresu próbnego lub rozliczeniowego.',
  'pro.privacyNote':
    'Płatność obsługuje sklep. Nie otrzymujemy żadnych Twoich danych osobowych.',
  'pro.terms': 'Warunki korzystania',

  'profile.title': 'Profil',
  'profile.forAgencies': 'Dla agencji crewingowych',
  'profile.forAgenciesNote':
    'Te dane widać na górze Twojego CV w PDF. Nie służą do niczego innego.',
  'profile.badEmail': 'Adres e-mail zawiera znak @ i nie ma spacji.',

  'proState.none': 'Wersja bezpłatna',
  'proState.trial': 'Trwa bezpłatny okres próbny',
  'proState.active': 'Subskrypcja Pro jest aktywna',
  'proState.expired': 'Subskrypcja Pro wygasła',

  'recovery.logbookTitle': 'Nie udało się otworzyć Twoich wpisów',
  'recovery.deviceTitle': 'Nie udało się otworzyć ustawień dla tego urządzenia',
  'recovery.unreadable':
    'Pamięć urządzenia nie odpowiada. Niczego nie zmieniono. Ponów próbę albo uruchom urządzenie ponownie.',
  'recovery.corrupt': 'Zapisane dane są uszkodzone. Niczego nie zmieniono.',
  'recovery.newerVersion':
    'Te dane zapisała nowsza wersja Dittybox. Niczego nie zmieniono. Zaktualizuj aplikację, aby je otworzyć.',
  'recovery.reset': 'Zresetuj te ustawienia',
  'recovery.resetNote':
    'Twoje dokumenty, skany i kontrakty są nienaruszone. Reset wyłącza tylko blokadę aplikacji, synchronizację i aktualizowanie kalendarza.',

  'reminders.channel': 'Przypomnienia o końcu ważności',
  'reminders.expires':
    '{days, plural, =0 {Traci ważność dzisiaj, {date}.} one {Traci ważność za # dzień, {date}.} few {Traci ważność za # dni, {date}.} many {Traci ważność za # dni, {date}.} other {Traci ważność za # dnia, {date}.}}',
  'reminders.noticeTitle': 'Otwórz Dittybox',
  'reminders.noticeBody':
    'Jeden z dokumentów wymaga uwagi. Otwórz aplikację, aby go zobaczyć i nadal dostawać przypomnienia.',

  'report.title': 'CV marynarza',
  'report.preview': 'Podgląd',
  'report.asOf': 'Ważność i praktyka według stanu na {date}',
  'report.contracts': 'Kontrakty',
  'report.vessels': 'Statki',
  'report.seaDays': 'Dni na morzu',
  'report.document': 'Dokument',
  'report.number': 'Numer',
  'report.issued': 'Wydany',
  'report.expires': 'Ważny do',
  'report.status': 'Status',
  'report.vessel': 'Statek',
  'report.particulars': 'Dane statku',
  'report.period': 'Okres zamustrowania',
  'report.duration': 'Czas',
  'report.grossTonnage': '{value} GT',
  'report.deadweight': '{value} DWT',
  'report.power': '{value} kW',
  'report.currency': 'Waluta',
  'report.page': 'Strona {page} z {pages}',
  'report.nothingYet': 'Nie wpisano jeszcze dokumentów ani praktyki pływania.',

  'reportPreview.title': 'Podgląd',
  'reportPreview.making': 'Tworzenie pliku PDF…',
  'reportPreview.failedTitle': 'Nie udało się utworzyć pliku PDF',
  'reportPreview.failed':
    'Sprawdź, czy na urządzeniu jest wolne miejsce, i spróbuj ponownie.',
  'reportPreview.tooManyScansTitle': 'Za dużo kopii na jeden PDF',
  'reportPreview.tooManyScans':
    'Wybrane skany zajmują {megabytes, number}\u00a0MB, a raport mieści do {limit, number}\u00a0MB, aby dało się go wysłać e-mailem. Wybierz mniej kategorii.',
  'reportPreview.chooseCategories': 'Wybierz kategorie',
  'reportPreview.notShown':
    'PDF został utworzony, ale nie udało się go tu wyświetlić.',
  'reportPreview.summary': 'CV w PDF: {name}. Sekcje: {sections}',
  'reportPreview.share': 'Udostępnij',
  'reportPreview.previewOnly':
    'To jest podgląd. Z Pro udostępnisz PDF bez znaku wodnego.',

  'reportTab.title': 'Raport',
  'reportTab.heading': 'Przebieg kariery w PDF',
  'reportTab.pitch':
    'CV w formacie A4 ze świadectwami i praktyką pływania, gotowe dla agencji crewingowej.',
  'reportTab.contact': 'Dane osobowe i kontakt',
  'reportTab.contactMissing':
    'Dodaj e-mail lub telefon, aby agencje mogły się z Tobą skontaktować',
  'reportTab.language': 'Język raportu',
  'reportTab.sections': 'Sekcje',
  'reportTab.sectionsNote':
    'Notatki i dokumenty z archiwum nigdy nie trafiają do raportu.',
  'reportTab.scanCategories': 'Kopie do dołączenia',
  'reportTab.preview': 'Podgląd PDF',

  'restore.title': 'Import kopii',
  'restore.introTitle': 'Wybierz plik kopii zapasowej',
  'restore.intro':
    'Dittybox sprawdzi cały plik i pokaże, co zawiera. Nic się nie zmieni, dopóki nie potwierdzisz.',
  'restore.chooseFile': 'Wybierz plik',
  'restore.checking': 'Sprawdzanie pliku…',
  'restore.restoring': 'Przywracanie…',
  'restore.invalid': 'Nieprawidłowa kopia zapasowa',
  'restore.empty': 'Plik jest pusty.',
  'restore.notUtf8':
    'Plik nie jest tekstem UTF-8. Wybierz plik .json w takiej postaci, w jakiej został wyeksportowany z Dittybox.',
  'restore.notJson':
    'To nie jest plik JSON. Wybierz plik .json wyeksportowany z Dittybox.',
  'restore.cutOff':
    'Plik jest niepełny lub uszkodzony. Skopiuj go lub pobierz ponownie.',
  'restore.otherFormat': 'To plik JSON, ale nie kopia zapasowa Dittybox.',
  'restore.badValue': 'W pliku brakuje wartości lub jest ona błędna: {place}',
  'restore.tooMuchText':
    'Oprócz skanów plik zawiera ponad {textLimit}\u00a0MB danych.',
  'restore.scanTooLarge':
    'Jeden ze skanów w pliku ma ponad {scanLimit}\u00a0MB.',
  'restore.updateTitle': 'Najpierw zaktualizuj Dittybox',
  'restore.newerVersion':
    'Tę kopię utworzyła nowsza wersja Dittybox. Zaktualizuj aplikację i spróbuj ponownie.',
  'restore.failed': 'Nie przywrócono kopii zapasowej',
  'restore.madeOn': 'Kopia z {date}',
  'restore.owner': 'Imię i nazwisko',
  'restore.documents': 'Dokumenty',
  'restore.contracts': 'Kontrakty',
  'restore.scans': 'Skany',
  'restore.merge': 'Scal',
  'restore.mergeNote':
    'Dodaje to, czego tu brakuje. Jeśli wpis jest w obu miejscach, zostaje nowszy.',
  'restore.mergeTitle': 'Scalić i usunąć?',
  'restore.mergeMessage':
    'Według tej kopii część Twoich wpisów została później usunięta. Scalenie usunie je także tutaj.',
  'restore.replace': 'Zastąp wszystko',
  'restore.replaceNote': 'Na tym urządzeniu będzie dokładnie to, co w kopii.',
  'restore.replaceTitle': 'Zastąpić wszystko?',
  'restore.replaceMessage':
    'Wpisy z tego urządzenia, których nie ma w kopii, zostaną utracone.',
  'restore.replaceSyncedMessage':
    'Synchronizacja jest włączona, więc wpisy zostaną zastąpione także na pozostałych urządzeniach. To, czego nie ma w kopii, przepadnie na każdym z nich.',
  'restore.restored': 'Przywrócono kopię zapasową',
  'restore.added': 'Dodano',
  'restore.updated': 'Zaktualizowano',
  'restore.skipped': 'Pominięto',
  'restore.removed': 'Usunięto',
  'restore.skippedNote':
    'Wpis jest pomijany, gdy na tym urządzeniu jest jego taka sama lub nowsza wersja albo gdy później go tu usunięto.',
  'restore.done': 'Gotowe',

  'rules.daysBefore':
    '{days, plural, =0 {W ostatnim dniu} one {# dzień wcześniej} few {# dni wcześniej} many {# dni wcześniej} other {# dnia wcześniej}}',
  'rules.remove': 'Usuń przypomnienie: {rule}',
  'rules.addReminder': 'Dodaj przypomnienie',
  'rules.add': 'Dodaj',
  'rules.days': 'Dni przed końcem ważności',
  'rules.outOfRange': 'Wpisz liczbę całkowitą od 0 do {max}.',
  'rules.duplicate': 'Na ten dzień jest już przypomnienie.',

  'scan.title': 'Skanowanie',
  'scan.help': 'Połóż stronę płasko w dobrym świetle i wypełnij nią kadr.',
  'scan.latinOnly': 'Odczytywany jest tylko alfabet łaciński.',
  'scan.takePhoto': 'Zrób zdjęcie',
  'scan.fromLibrary': 'Wybierz zdjęcie',
  'scan.enterByHand': 'Wpisz ręcznie',
  'scan.starting': 'Uruchamianie aparatu…',
  'scan.reading': 'Odczytywanie strony…',
  'scan.deniedTitle': 'Brak dostępu do aparatu',
  'scan.denied':
    'Zezwól Dittybox na dostęp do aparatu w ustawieniach systemu albo kontynuuj bez niego.',
  'scan.absentTitle': 'Aparat jest niedostępny',
  'scan.absent': 'Wybierz gotowe zdjęcie albo kontynuuj bez niego.',
  'scan.libraryDenied': 'Dittybox nie ma dostępu do Twoich zdjęć.',
  'scan.reviewTitle': 'Sprawdź dane',
  'scan.use': 'Użyj',
  'scan.review':
    'Wyróżnione dane odczytano ze strony. Porównaj je z oryginałem, zwłaszcza datę ważności.',
  'scan.otherDates': 'Daty na stronie: {label}',
  'scan.retake': 'Powtórz skan',

  'seaTime.title': 'Praktyka',
  'seaTime.emptyTitle': 'Nie masz jeszcze kontraktów',
  'seaTime.empty':
    'Zapisuj każdy kontrakt, a Dittybox zsumuje dni na morzu i zarobki.',
  'seaTime.logFirst': 'Dodaj pierwszy kontrakt',
  'seaTime.add': 'Dodaj kontrakt',
  'seaTime.year': 'Rok',
  'seaTime.allYears': 'Wszystkie lata',
  'seaTime.totalDays': 'Dni na morzu łącznie',
  'seaTime.daysThisYear': 'Dni w tym roku',
  'seaTime.daysInYear': 'Dni na morzu w {year}',
  'seaTime.breakdown': 'Podsumowanie i odnowienie dyplomu',
  'seaTime.earningsForTax': 'Zarobki do podatku',
  'seaTime.percent': '{percent, number}%',
  'seaTime.progress': 'Postęp',
  'seaTime.overdue':
    'Kontrakt na {vessel} miał się skończyć {date}. Jesteś już po wymustrowaniu?',
  'seaTime.overtaken':
    'Kontrakt na {vessel} nie ma daty wymustrowania, a zaczął się już następny. Jesteś już po wymustrowaniu?',
  'seaTime.enterSignOff': 'Wpisz datę wymustrowania',

  'section.summary': 'Doświadczenie',
  'section.documents': 'Świadectwa i dokumenty',
  'section.timeline': 'Oś czasu statków',
  'section.seaService': 'Praktyka pływania',
  'section.earnings': 'Zarobki',
  'section.scans': 'Kopie dokumentów',

  'settings.title': 'Ustawienia',
  'settings.profile': 'Profil',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Ogólne',
  'settings.defaultReminders': 'Domyślne przypomnienia',
  'settings.reminderDays': 'Dni przed końcem ważności: {days}',
  'settings.noReminders': 'Brak',
  'settings.thisDevice': 'To urządzenie',
  'settings.lock': 'Blokada aplikacji',
  'settings.lockDetail':
    'Twarz, odcisk palca lub kod przy uruchomieniu i po minucie poza aplikacją',
  'settings.lockFailed': 'Nie rozpoznano, więc blokada pozostaje bez zmian.',
  'settings.calendar': 'Kalendarz',
  'settings.calendarUnset': 'Wybierz, gdzie zapisywać daty ważności',
  'settings.sync': 'Synchronizacja z iCloud',
  'settings.syncOff': 'Te same dane na iPhonie i iPadzie',
  'settings.syncNeedsPro': 'Wymaga Pro',
  'settings.syncedAt': 'Ostatnia synchronizacja: {date}, {time}',
  'settings.signedOut':
    'Zaloguj się do iCloud i włącz iCloud Drive w ustawieniach systemu.',
  'settings.full': 'Brak wolnego miejsca w iCloud.',
  'settings.unreachable':
    'Oczekiwanie na iCloud. Twoje zmiany są zapisane na tym urządzeniu.',
  'settings.deviceFull':
    'Na tym urządzeniu brakuje miejsca na zmiany z iCloud.',
  'settings.backup': 'Kopia zapasowa',
  'settings.backupNote':
    'Jeden plik ze wszystkimi wpisami i skanami. Przechowuj kopię poza tym urządzeniem.',
  'settings.export': 'Eksportuj kopię',
  'settings.lastBackup': 'Ostatnia kopia: {date}',
  'settings.noBackup': 'Nie ma jeszcze kopii',
  'settings.exporting': 'Zapisywanie kopii…',
  'settings.exported': 'Zapisano kopię zapasową',
  'settings.exportFailedTitle': 'Nie zapisano kopii zapasowej',
  'settings.exportFailed':
    'Sprawdź, czy jest wolne miejsce tutaj i tam, gdzie zapisujesz plik, a potem spróbuj ponownie.',
  'settings.import': 'Importuj kopię',
  'settings.version': 'Wersja {version}',

  'statement.fileName': 'Zarobki {year}',
  'statement.vessel': 'Statek',
  'statement.imo': 'IMO',
  'statement.flag': 'Bandera',
  'statement.from': 'Od',
  'statement.to': 'Do',
  'statement.days': 'Dni',
  'statement.currency': 'Waluta',

  'status.expired': 'Nieważne',
  'status.expiring': 'Wygasające',
  'status.valid': 'Ważne',
  'status.noExpiry': 'Bezterminowe',

  'terms.days':
    '{days, plural, one {# dzień} few {# dni} many {# dni} other {# dnia}}',
  'terms.months':
    '{months, plural, one {# miesiąc} few {# miesiące} many {# miesięcy} other {# miesiąca}}',
  'terms.nationality': 'Obywatelstwo',
  'terms.rank': 'Stanowisko',
  'terms.dateOfBirth': 'Data urodzenia',
  'terms.email': 'E-mail',
  'terms.phone': 'Telefon',
  'terms.nearestAirport': 'Najbliższe lotnisko',
  'terms.availableFrom': 'Gotowość od',
  'terms.totalSeaTime': 'Łączna praktyka pływania',
  'terms.byRank': 'Według stanowiska',
  'terms.byVesselType': 'Według typu statku',
  'terms.notStated': 'Nie podano',
  'terms.onBoard': 'Na burcie',
  'terms.planned': 'Planowany',
  'terms.earned': 'Zarobione',
  'terms.paid': 'Wypłacone',
  'terms.unpaid': 'Niewypłacone',
  'terms.earningsFormula':
    'Szacunkowo: stawka miesięczna × dni na morzu ÷ 30. Waluty nie są przeliczane.',

  'wrapper.saveFailedTitle': 'Ostatnia zmiana nie została zapisana',
  'wrapper.saveFailed':
    'Nie zamykaj Dittybox, zwolnij miejsce na urządzeniu i ponów próbę.',
  'wrapper.locked': 'Aplikacja Dittybox jest zablokowana',
  'wrapper.lockedHint':
    'Odblokuj ją twarzą, odciskiem palca lub kodem urządzenia.',
  'wrapper.unlock': 'Odblokuj',
  'wrapper.unlockFailed': 'Nie rozpoznano.',
  'wrapper.crashTitle': 'Nie udało się wyświetlić tego ekranu',
  'wrapper.crash': 'Twoje wpisy są bezpieczne. Spróbuj ponownie albo wróć.',
  'wrapper.goBack': 'Wróć',
};
