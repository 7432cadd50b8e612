export const pl: Record<string, string> = {
  'attachment.page': 'Strona {page}',
  'attachment.removePage': 'Usuń stronę {page}',
  'attachment.pdf':
    'PDF, {pages, plural, one {# strona} few {# strony} many {# stron} other {# strony}}',
  'attachment.removePdf': 'Usuń PDF {page}',
  'attachment.pageOf': 'Strona {page} z {pages}',
  'attachment.previous': 'Poprzednia',
  'attachment.next': 'Następna',
  'attachment.fullScreen': 'Pokaż na pełnym ekranie',
  'attachment.missing': 'Brak pliku',
  'attachment.onItsWay': 'Pobieranie z iCloud',
  'attachment.notShown': 'Nie można wyświetlić',
  'attachment.scanPage': 'Zeskanuj stronę',
  'attachment.addPage': 'Dodaj stronę',
  'attachment.addFile': 'Dołącz plik',

  'attachmentViewer.title': '{number} z {count}',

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
    'Liczy się tylko praktyka oficerska i wystarczy jeden z warunków. Decyduje Twoja administracja morska.',
  'breakdown.byCompany': 'Według armatora',
  'breakdown.tankers': 'Uprawnienia na zbiornikowce',
  'breakdown.tankersNote':
    'Każde wymaga 3 miesięcy praktyki oficerskiej na danym typie w ostatnich pięciu latach.',
  'breakdown.experienceNote':
    'Staż u armatora podano w latach kalendarzowych, razem z urlopami. Pozostałe liczby to lata na burcie.',
  'breakdown.notCounted': 'Niezaliczone',
  'breakdown.notCountedNote':
    'Te kontrakty wliczają się do łącznej praktyki, ale nie do tego, co zależy od stanowiska lub typu statku.',
  'breakdown.fiveYears': '12 miesięcy w ostatnich pięciu latach',
  'breakdown.sixMonths': '3 miesiące w ostatnich sześciu miesiącach',
  'breakdown.oil': 'Zbiornikowce olejowe',
  'breakdown.chemical': 'Chemikaliowce',
  'breakdown.gas': 'Gazowce',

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
  'common.share': 'Udostępnij',
  'common.import': 'Importuj',
  'common.exporting': 'Zapisywanie kopii…',
  'common.calendarFailed':
    'Nie udało się zaktualizować kalendarza, więc może pokazywać stare daty.',
  'common.syncPaused':
    'Synchronizacja jest wstrzymana, bo subskrypcja Pro wygasła.',
  'common.syncStopped':
    'W iCloud nie ma już tego, co zapisało tam to urządzenie, jak po zmianie konta lub telefonu. Niczego nie scalono ani nie wysłano. Sprawdź, czy konto iCloud jest Twoje, i włącz synchronizację ponownie na karcie „Ustawienia”.',
  'common.updateThisDevice':
    'Na Twoim drugim urządzeniu jest nowsza wersja Dittybox. Zaktualizuj aplikację także tutaj, aby dalej synchronizować.',
  'common.retry': 'Ponów',
  'common.openSettings': 'Otwórz ustawienia',
  'common.syncPending': 'Czeka na synchronizację',
  'common.restoreBackup': 'Przywróć z kopii zapasowej',
  'common.privacyPolicy': 'Polityka prywatności',
  'common.language': 'Język',
  'common.noPasscode':
    'To urządzenie nie ma blokady ekranu. Ustaw kod w ustawieniach systemu i spróbuj ponownie.',

  'contract.overdue':
    'Kontrakt na {vessel} miał się skończyć {date}. Jesteś już po wymustrowaniu?',
  'contract.stillOpen':
    'Kontrakt na {vessel} nie ma daty wymustrowania, więc dni liczą się dalej. Jesteś już po wymustrowaniu?',
  'contract.enterSignOff': 'Wpisz datę wymustrowania',
  'contract.signOffTitle': 'Jesteś już po wymustrowaniu?',
  'contract.signOffMessage':
    'Kontrakt, który powinien się już skończyć, nie ma daty wymustrowania. Praktyka i zarobki są liczone do dziś.',
  'contract.stillOnBoard': 'Nadal jestem na burcie',
  'contract.met': 'Spełniony',
  'contract.toGo': 'Jeszcze {length}',
  'contract.served': 'Wypływane: {length}',
  'contract.reachedOn':
    'Z obecnym i planowanymi kontraktami osiągniesz cel {date}.',
  'contract.notReached': 'Obecny i planowane kontrakty jeszcze nie wystarczą.',
  'contract.nextLicence': 'Kolejny dyplom',
  'contract.unknownRank': 'Nie rozpoznano stanowiska. Dotknij, aby poprawić.',
  'contract.unknownType':
    'Nie rozpoznano typu statku, więc nie liczy się jako zbiornikowiec. Dotknij, aby poprawić.',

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
  'contractForm.payBasis': 'Wynagrodzenie podane',
  'contractForm.totalHint':
    'Całe wynagrodzenie za kontrakt według pasków wypłat, razem z nadgodzinami, urlopowym, premiami i pensją na lądzie.',
  'contractForm.amountNeeded': 'Wpisz, ile wypłacono.',
  'contractForm.evidence': 'Potwierdzenia',
  'contractForm.evidenceNote':
    'Strona z książeczki żeglarskiej, opinia, umowa lub paski wypłat.',
  'contractForm.repeat': 'Powtórz ten kontrakt',
  'contractForm.paidStatus': 'Status wypłaty',
  'contractForm.amountPaid': 'Wypłacona kwota',
  'contractForm.moreDetails': 'Więcej szczegółów',
  'contractForm.company': 'Armator',
  'contractForm.grossTonnage': 'Pojemność brutto (GT)',
  'contractForm.deadweight': 'Nośność w tonach',
  'contractForm.engineType': 'Typ silnika',
  'contractForm.enginePower': 'Moc silnika w kW',
  'contractForm.notes': 'Notatki',
  'contractForm.deleteTitle': 'Usunąć ten kontrakt?',
  'contractForm.deleteMessage':
    'Jego dni na morzu i zarobki znikną z sum, a potwierdzenia zostaną usunięte. Tego nie można cofnąć.',

  'copies.cv': 'CV',
  'copies.documents': 'Dokumenty',
  'copies.cvAndDocuments': 'CV i dokumenty',
  'copies.incomplete':
    'Jeden z plików tego dokumentu jest uszkodzony albo nie ma go na tym urządzeniu. Pozostałe nadal możesz otwierać i udostępniać pojedynczo.',

  'crop.cropTitle': 'Przytnij',
  'crop.cropConfirm': 'Użyj',
  'crop.cropCancel': 'Anuluj',

  'deckService.any': '{length} w dziale pokładowym',
  'deckService.cadet': '{length} jako kadet pokładowy',
  'deckService.officer': '{length} jako oficer pokładowy',
  'deckService.senior': '{length} jako starszy oficer',

  'defaultReminders.title': 'Przypomnienia',
  'defaultReminders.note':
    'Te przypomnienia dostaje każdy nowy dokument. Dokumenty dodane wcześniej zachowują własne.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Anuluj',
  'dialogs.failedTitle': 'Nie udało się',
  'dialogs.failed':
    'Twoje wpisy się nie zmieniły. Sprawdź, czy na urządzeniu jest wolne miejsce, i spróbuj ponownie.',
  'dialogs.logbookFull':
    'Twoje wpisy osiągnęły limit {megabytes}\u00a0MB tekstu, więc tego nie zapisano. Usuń wpis albo skróć długie notatki, aby zrobić miejsce.',
  'dialogs.alreadyRenewed':
    'Ten dokument został w międzyczasie odnowiony. Edytuj nowy dokument.',
  'dialogs.datesChanged':
    'W międzyczasie zmieniono datę na Twoim drugim urządzeniu i daty już do siebie nie pasują. Otwórz formularz ponownie.',
  'dialogs.lockedMeanwhile':
    'Aplikacja Dittybox zablokowała się, zanim plik był gotowy. Nie wychodź z niej i spróbuj ponownie.',
  'dialogs.notSavedThere':
    'Nie udało się zapisać pliku w wybranej lokalizacji. Sprawdź wolne miejsce albo wybierz inną.',
  'dialogs.libraryDenied':
    'Dittybox nie ma dostępu do Twoich zdjęć. Zezwól na niego w ustawieniach systemu.',
  'dialogs.noCalendar':
    'Na tym urządzeniu nie ma kalendarza, do którego można dodawać wydarzenia. Dodaj go w aplikacji kalendarza i spróbuj ponownie.',

  'document.daysLeft':
    '{days, plural, =0 {ostatni dzień} one {jeszcze # dzień} few {jeszcze # dni} many {jeszcze # dni} other {jeszcze # dnia}}',
  'document.daysAgo':
    '{days, plural, one {od # dnia} few {od # dni} many {od # dni} other {od # dnia}}',
  'document.archived': 'W archiwum',
  'document.expiryBeforeIssue':
    'Data ważności nie może być wcześniejsza niż data wydania.',
  'document.noExpiryHint': 'Zostaw puste, jeśli jest bezterminowy.',
  'document.otherDates': 'Daty na stronie: {label}',
  'document.twoReadings':
    'Tę datę można odczytać na dwa sposoby. Wybierz właściwy.',
  'document.readings': 'Możliwe odczyty: {label}',
  'document.workedOut': 'Według okresu ważności: {date}',
  'document.whoseTitle': 'Czyj to dokument?',
  'document.whose':
    'Dokument „{title}” wystawiono na: {holder}. Dokument innej osoby jest pomijany w CV i przy sprawdzaniu przed kontraktem, ale zachowuje przypomnienia.',
  'document.mine': 'Mój',
  'document.someoneElses': 'Innej osoby',

  'documentDetail.title': 'Dokument',
  'documentDetail.edit': 'Edytuj',
  'documentDetail.goneTitle': 'Ten dokument został usunięty',
  'documentDetail.gone': 'Wróć do pozostałych dokumentów.',
  'documentDetail.reminders': 'Przypomnienia',
  'documentDetail.remindersNote':
    'Przypomnienia przychodzą o 09:00 czasu lokalnego.',
  'documentDetail.noExpiryNote':
    'Przypomnienia zaczną działać, gdy dokument będzie miał datę ważności.',
  'documentDetail.expiryDayNote':
    'Wszystkie minęły, więc jeszcze jedno przyjdzie w ostatnim dniu ważności o 09:00.',
  'documentDetail.noneToCome': 'Nie będzie już przypomnień.',
  'documentDetail.sharePdf': 'Udostępnij PDF',
  'documentDetail.scanNext': 'Kolejny skan',
  'documentDetail.inCv': 'Pokazuj w moim CV',
  'documentDetail.someoneElses': 'Dokument innej osoby',
  'documentDetail.someoneElsesDetail':
    'Pomijany w CV i przy sprawdzaniu przed kontraktem',
  'documentDetail.archiveTitle': 'Zarchiwizować ten dokument?',
  'documentDetail.archiveMessage':
    'Jego przypomnienia przestaną przychodzić. Masz więcej dokumentów, niż mieści wersja bezpłatna ({documents}), więc jego przywrócenie będzie wymagać Pro.',
  'documentDetail.bringOldBackTitle': 'Przywrócić stary dokument?',
  'documentDetail.bringOldBackMessage':
    'Usunięto odnowiony dokument. Ten, który nim zastąpiono, jest w archiwum, gdzie nie ma przypomnień.',
  'documentDetail.bringOldBack': 'Przywróć',
  'documentDetail.leaveArchived': 'Zostaw w archiwum',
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
  'documentField.scans': 'Skany i pliki',

  'documentForm.addTitle': 'Nowy dokument',
  'documentForm.editTitle': 'Edytuj dokument',
  'documentForm.renewTitle': 'Odnów dokument',
  'documentForm.nothingRead':
    'Nie udało się odczytać tekstu; wpisz dane ręcznie',
  'documentForm.renewing':
    'Zeskanuj nowy dokument albo wpisz jego numer i daty. Po zapisaniu stary trafi do archiwum.',
  'documentForm.renewAnywayTitle': 'Zastąpić stary dokument?',
  'documentForm.renewalHasNoExpiry':
    'Nowy dokument nie ma daty ważności. Stary trafi do archiwum i o żadnym z nich nie dostaniesz przypomnienia.',
  'documentForm.renewalIsNotLater':
    'Nowy dokument nie jest ważny dłużej niż stary. Sprawdź jego datę ważności.',
  'documentForm.removeExpiryTitle': 'Usunąć datę ważności?',
  'documentForm.removeExpiry':
    'Bez niej nie będzie przypomnień o tym dokumencie.',
  'documentForm.renewAnyway': 'Zapisz mimo to',

  'documents.title': 'Dokumenty',
  'documents.add': 'Dodaj',
  'documents.scan': 'Skanuj',
  'documents.emptyTitle': 'Nie masz jeszcze dokumentów',
  'documents.empty':
    'Zeskanuj świadectwo albo dodaj je ręcznie. Dittybox ostrzeże Cię na kilka tygodni przed końcem ważności.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'W archiwum',
  'documents.importFolder': 'Importuj PDF-y i zdjęcia',
  'documents.filter': 'Filtruj według kategorii',
  'documents.allCategories': 'Wszystkie',
  'documents.details': 'Szczegóły',
  'documents.syncStoppedTitle': 'Synchronizacja się wyłączyła',
  'documents.syncStopped':
    'Synchronizacja się wyłączyła: w iCloud nie ma już wpisów z tego urządzenia.',
  'documents.backupDue': 'Części wpisów nie ma w żadnej kopii.',
  'documents.backUp': 'Zrób kopię',
  'documents.mayPause':
    'Android może wstrzymać przypomnienia, gdy jesteś na morzu.',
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
    'Brak zarobków w tym roku. Pojawią się, gdy kontrakt będzie miał wynagrodzenie i dni na morzu.',
  'earnings.notDaysAbroad':
    'Dni na morzu to nie dni za granicą. Te urzędy skarbowe liczą według własnych zasad.',

  'engineService.any': '{length} w dziale maszynowym',
  'engineService.cadet': '{length} jako kadet maszynowy',
  'engineService.officer': '{length} jako oficer mechanik',
  'engineService.senior': '{length} jako II mechanik',

  'form.requiredLabel': '{label}, pole wymagane',
  'form.required': 'Wypełnij to pole.',
  'form.tooLong': 'Limit znaków: {max, number}.',
  'form.chooseDate': 'Wybierz datę: {label}',
  'form.datePlaceholder': 'dd.mm.rr',
  'form.notADate':
    'Wpisz dzień, miesiąc i rok, np. 12.3.27, albo wybierz z kalendarza.',
  'form.impossibleDate':
    'Sprawdź rok. Data musi wypadać między {earliest} a {latest}.',
  'form.clearField': 'Wyczyść: {label}',
  'form.notANumber': 'Wpisz liczbę, samymi cyframi.',
  'form.ambiguous':
    'To mogą być tysiące albo ułamek. Jeśli tysiące, pomiń separator. Jeśli ułamek, dopisz zero na końcu.',
  'form.tooManyDecimals':
    '{digits, plural, =0 {Wpisz liczbę całkowitą.} one {Wpisz najwyżej # cyfrę po przecinku.} few {Wpisz najwyżej # cyfry po przecinku.} many {Wpisz najwyżej # cyfr po przecinku.} other {Wpisz najwyżej # cyfry po przecinku.}}',
  'form.tooLarge': 'Ta liczba jest za duża.',
  'form.done': 'Gotowe',
  'form.choose': 'Wybierz',
  'form.suggestions': 'Podpowiedzi: {label}',
  'form.discardTitle': 'Odrzucić zmiany?',
  'form.discardMessage': 'Wpisane tu dane nie zostały zapisane.',
  'form.discard': 'Odrzuć',
  'form.keepEditing': 'Edytuj dalej',

  'goalForm.title': 'Twój cel',
  'goalForm.licence': 'Dyplom',
  'goalForm.since': 'Praktyka liczy się od',
  'goalForm.sinceHint':
    'Zwykle data wydania obecnego dyplomu. Zostaw puste, aby liczyć całą praktykę.',
  'goalForm.ownRules': 'Wymogi Twojej administracji',
  'goalForm.ownRulesNote':
    'Administracje mają różne wymogi. Zostaw pole puste, aby użyć typowej wartości.',
  'goalForm.months': 'Wymagane miesiące',
  'goalForm.otherMonths': 'Miesiące w drugim wariancie',
  'goalForm.partMonths': 'W tym na wyższym stanowisku',
  'goalForm.usually': 'Zwykle {requirement}.',
  'goalForm.monthsRange': 'Wpisz liczbę całkowitą od 1 do {max}.',
  'goalForm.leastTonnage': 'Minimalna pojemność brutto',
  'goalForm.leastPower': 'Minimalna moc silnika w kW',
  'goalForm.followRank': 'Znów według stanowiska',

  'importContracts.title': 'Import praktyki',
  'importContracts.introTitle': 'Z Twojego arkusza',
  'importContracts.intro':
    'Wybierz plik Excel, OpenDocument, CSV lub tekstowy, na przykład ostatni formularz aplikacyjny. Nic się nie zmieni, dopóki nie zobaczysz podglądu.',
  'importContracts.chooseFile': 'Wybierz plik',
  'importContracts.pasted': 'Albo wklej wiersze z nagłówkami',
  'importContracts.readPasted': 'Odczytaj te wiersze',
  'importContracts.refused': 'Nie udało się tego odczytać',
  'importContracts.dateOrder': 'Jaką datę oznacza {text}?',
  'importContracts.dateOrderNote': 'Odpowiedź dotyczy wszystkich dat w pliku.',
  'importContracts.answerFirst': 'Najpierw wybierz, jak czytać daty.',
  'importContracts.currency': 'Waluta wynagrodzenia',
  'importContracts.newContracts': 'Nowe kontrakty',
  'importContracts.known':
    '{count, plural, one {# kontrakt już tu jest i zostanie pominięty.} few {# kontrakty już tu są i zostaną pominięte.} many {# kontraktów już tu jest i zostaną one pominięte.} other {# kontraktu już tu jest i zostanie pominięte.}}',
  'importContracts.noneFound':
    'Nie znaleziono kontraktów. Wskaż poniżej kolumny ze statkiem i datą zamustrowania albo wybierz inny plik.',
  'importContracts.columns': 'Kolumny',
  'importContracts.column': 'Kolumna {number}',
  'importContracts.holds': 'Zawartość kolumny',
  'importContracts.ignored': 'Pomijana',
  'importContracts.problems': 'Nieodczytane ({count, number})',
  'importContracts.contracts': 'Kontrakty ({count, number})',
  'importContracts.rowSkipped': 'Wiersz {row} zostanie pominięty',
  'importContracts.valueSkipped':
    'Wiersz {row} zostanie dodany bez tej wartości',
  'importContracts.import':
    'Importuj {count, plural, one {# kontrakt} few {# kontrakty} many {# kontraktów} other {# kontraktu}}',
  'importContracts.another': 'Wybierz inny plik',

  'importDocuments.title': 'Import',
  'importDocuments.introTitle': 'Cały folder naraz',
  'importDocuments.intro':
    'Wybierz wszystkie swoje świadectwa, jako PDF-y lub zdjęcia. Zostaną odczytane na tym urządzeniu, a przed zapisaniem sprawdzisz listę.',
  'importDocuments.limits':
    'Każdy plik może mieć do {megabytes}\u00a0MB i do {pages} stron. Pliki możesz też udostępniać do Dittybox z poczty lub komunikatora.',
  'importDocuments.chooseFiles': 'Wybierz pliki',
  'importDocuments.choosePhotos': 'Wybierz zdjęcia',
  'importDocuments.photo': 'Zdjęcie {number}',
  'importDocuments.untitled': 'Dokument bez nazwy',
  'importDocuments.reading': 'Odczytywanie plików…',
  'importDocuments.readingCount': '{done, number} z {count, number}',
  'importDocuments.saving': 'Zapisywanie…',
  'importDocuments.known':
    'Pominięto {count, plural, one {# plik, który już tu jest} few {# pliki, które już tu są} many {# plików, które już tu są} other {# pliku, który już tu jest}}.',
  'importDocuments.needALook': 'Do sprawdzenia ({count, number})',
  'importDocuments.ready': 'Gotowe ({count, number})',
  'importDocuments.attach': 'Dołącz do dokumentu „{title}”',
  'importDocuments.renew': 'Zapisz jako odnowienie dokumentu „{title}”',
  'importDocuments.archive': 'Przenieś do archiwum, bo jest nowszy',
  'importDocuments.split':
    'Podziel na {count, plural, one {# dokument} few {# dokumenty} many {# dokumentów} other {# dokumentu}}',
  'importDocuments.saveAll': 'Zapisz wszystkie ({count, number})',
  'importDocuments.uncheckedTitle': 'Zapisać bez sprawdzenia?',
  'importDocuments.uncheckedExpiry':
    'W {count, plural, one {# dokumencie} few {# dokumentach} many {# dokumentach} other {# dokumentu}} nie znaleziono daty ważności. Takie dokumenty są zapisywane jako „Bezterminowe” i nie mają przypomnień.',
  'importDocuments.uncheckedDates':
    'Daty w {count, plural, one {# dokumencie} few {# dokumentach} many {# dokumentach} other {# dokumentu}} mogą być błędne, a wraz z nimi przypomnienia.',
  'importDocuments.saveAnyway': 'Zapisz mimo to',
  'importDocuments.checkFirst': 'Najpierw sprawdź',

  'importItem.title': 'Sprawdź dane',
  'importItem.done': 'Gotowe',
  'importItem.pages': 'Strony',
  'importItem.join': 'Dodaj strony innego dokumentu',
  'importItem.splitHere': 'Nowy dokument od strony {page}',
  'importItem.splitAll': 'Każda strona jako osobny dokument',
  'importItem.remove': 'Nie importuj',

  'importWarning.severalDocuments': 'Wygląda na kilka dokumentów',
  'importWarning.noTitle': 'Nie znaleziono nazwy',
  'importWarning.noExpiry': 'Nie znaleziono daty ważności',
  'importWarning.ambiguousDate': 'Datę można odczytać dwojako',

  'joining.title': 'Przed kontraktem',
  'joining.contract': 'Kontrakt',
  'joining.offer': 'Oferta',
  'joining.joiningDate': 'Data zamustrowania',
  'joining.length': 'Długość w miesiącach',
  'joining.endDate': 'Albo dokładna data końca',
  'joining.inThePast': 'Ta data już minęła.',
  'joining.beforeJoiningDate':
    'Ta data nie może być wcześniejsza niż data zamustrowania.',
  'joining.enterDates':
    'Aby sprawdzić dokumenty, wpisz daty nie wcześniejsze niż dzisiejsza.',
  'joining.more': 'i jeszcze {count, number}',
  'joining.allLast': 'Wszystko zachowa ważność',
  'joining.someLapse':
    '{count, plural, one {# dokument ma za krótką ważność} few {# dokumenty mają za krótką ważność} many {# dokumentów ma za krótką ważność} other {# dokumentu ma za krótką ważność}}',
  'joining.beforeJoining': 'Wygasa przed kontraktem',
  'joining.onBoard': 'Wygasa na burcie',
  'joining.tooSoonAfter': 'Za mały zapas po kontrakcie',
  'joining.margins':
    'Kontrakty się przedłużają, więc paszport powinien być ważny jeszcze sześć miesięcy po wymustrowaniu, a pozostałe dokumenty 30 dni.',

  'licence.deckOfficer': 'Oficer wachtowy',
  'licence.chiefMate': 'Starszy oficer',
  'licence.master': 'Kapitan',
  'licence.engineerOfficer': 'Oficer mechanik wachtowy',
  'licence.secondEngineer': 'Drugi oficer mechanik',
  'licence.chiefEngineer': 'Starszy oficer mechanik',
  'licence.deckRating': 'Marynarz wachtowy',
  'licence.engineRating': 'Motorzysta wachtowy',
  'licence.ableDeck': 'Starszy marynarz',
  'licence.ableEngine': 'Starszy motorzysta',

  'missing.passport': 'Nie wpisano paszportu z datą ważności',
  'missing.medical': 'Nie wpisano świadectwa zdrowia z datą ważności',

  'nextLicence.change': 'Zmień',
  'nextLicence.decides':
    'O tym, która praktyka się liczy, decyduje Twoja administracja morska.',
  'nextLicence.eitherRoute': 'Wystarczy jeden z wariantów.',
  'nextLicence.workshop':
    'Praktyka warsztatowa też się liczy, ale nie jest tu ujęta.',
  'nextLicence.onceQualified':
    'Liczy się tylko praktyka od uzyskania świadectwa marynarza lub motorzysty wachtowego. Wybierz „Zmień” i podaj tę datę.',
  'nextLicence.since': 'Liczone od {date}.',
  'nextLicence.ofWhich': '{all}, w tym {part}',
  'nextLicence.leastTonnage': '{service} na statkach od {size, number}\u00a0GT',
  'nextLicence.leastPower': '{service} na statkach od {size, number}\u00a0kW',
  'nextLicence.counted': 'Zaliczone ({count, number})',
  'nextLicence.notCounted': 'Niezaliczone ({count, number})',
  'nextLicence.noTonnage': 'Nie podano pojemności',
  'nextLicence.noPower': 'Nie podano mocy silnika',
  'nextLicence.tonnageTooSmall': 'Za mała pojemność',
  'nextLicence.powerTooSmall': 'Za mała moc silnika',
  'nextLicence.otherRank':
    'To stanowisko nie liczy się w najbliższym wariancie',
  'nextLicence.tooEarly': 'Przed dniem, od którego liczy się praktyka',
  'nextLicence.noEvidence': 'Nie dołączono potwierdzenia',
  'nextLicence.noGoalTitle':
    'Dla Twojego stanowiska nie znamy kolejnego stopnia',
  'nextLicence.noGoal': 'Dotknij „Zmień” i wybierz dyplom.',

  'onboarding.welcome': 'Witaj na pokładzie',
  'onboarding.promise':
    'Świadectwa, przypomnienia i praktyka pływania w jednym miejscu. Nie potrzebujesz konta ani zasięgu.',
  'onboarding.aboutYou': 'O Tobie',
  'onboarding.reminders': 'Powiadamiaj przed końcem ważności',
  'onboarding.start': 'Zaczynamy',

  'owner.promptTitle': 'Potwierdź, że to Ty',
  'owner.promptCancel': 'Anuluj',

  'paidStatus.unpaid': 'Niewypłacone',
  'paidStatus.partial': 'Wypłacona część',
  'paidStatus.paid': 'Wypłacone',

  'parts.search': 'Szukaj',
  'parts.clearSearch': 'Wyczyść wyszukiwanie',
  'parts.noMatches': 'Nic nie znaleziono',
  'parts.noMatchesHint': 'Sprawdź pisownię albo wpisz mniej słów.',
  'parts.calendarDenied':
    'Dostęp do kalendarza jest wyłączony, więc nie można w nim dodawać ani aktualizować dat ważności.',
  'parts.freeLimit': '{count, number} z {limit, number} w wersji bezpłatnej',
  'parts.overFreeLimit': 'Dodanie więcej niż {limit, number} wymaga Pro',
  'parts.exported': 'Zapisano kopię zapasową',
  'parts.exportedHint': 'Przechowuj kopię poza tym urządzeniem.',
  'parts.exportedWithout':
    'Pominięto {count, plural, one {# skan lub plik} few {# skany lub pliki} many {# skanów lub plików} other {# skanu lub pliku}} z powodu uszkodzenia albo braku na tym urządzeniu.',
  'parts.exportFailedTitle': 'Nie zapisano kopii zapasowej',
  'parts.exportFailed':
    'Nie udało się zapisać pliku na tym urządzeniu. Sprawdź, czy jest wolne miejsce, i spróbuj ponownie.',
  'parts.yearStart': 'Początek roku podatkowego',

  'pay.monthlyWage': 'Stawka miesięczna',
  'pay.dayRate': 'Stawka dzienna',
  'pay.totalPay': 'Faktyczna suma',

  'payBasis.monthlyWage': 'Za miesiąc',
  'payBasis.dayRate': 'Za dzień',
  'payBasis.totalPay': 'Za całość',

  'person.fullName': 'Imię i nazwisko',
  'person.fullNameHint': 'Tak jak w paszporcie.',

  'privacy.nothingTitle': 'Nie zbieramy żadnych danych',
  'privacy.nothing':
    'Dittybox nie ma konta, serwera, reklam ani analityki. Nigdy nie widzimy Twoich dokumentów, praktyki pływania ani tego, jak używasz aplikacji.',
  'privacy.deviceTitle': 'Twoje dane zostają u Ciebie',
  'privacy.device':
    'Tekst ze skanów i plików jest odczytywany na tym urządzeniu. Dittybox nigdzie ich nie wysyła, poza Twoim iCloud, jeśli włączysz synchronizację na iPhonie lub iPadzie. Obejmuje je też systemowa kopia iPhone’a i przenoszenie danych między telefonami. Systemowa kopia Androida obejmuje wpisy bez skanów, i to tylko wtedy, gdy jest szyfrowana od końca do końca.',
  'privacy.sharingTitle': 'Ty decydujesz, co udostępniasz',
  'privacy.sharing':
    'Kopia zapasowa, PDF, arkusz lub strona trafia tylko tam, dokąd ją wyślesz, i nie jest szyfrowana. Przypomnienie lub wydarzenie w kalendarzu pokazuje nazwę i datę ważności dokumentu, a kalendarz może synchronizować wydarzenia ze swoim kontem.',
  'privacy.othersTitle': 'Apple i Google',
  'privacy.others':
    'W iOS tekst odczytuje sam system. W Androidzie robi to Google ML Kit wewnątrz aplikacji, która nie ma uprawnienia do korzystania z internetu. Zakupy obsługuje App Store lub Google Play na własnych warunkach.',
  'privacy.deletingTitle': 'Usuwanie',
  'privacy.deleting':
    'Skany i pliki usuniętego wpisu od razu znikają z urządzenia. Reszta wpisu jest wymazywana po 30 dniach, także z iCloud przy następnej synchronizacji każdego urządzenia; zostaje tylko losowy identyfikator i czas usunięcia. Jeśli trzeba zastąpić uszkodzone dane, ich kopia wraz ze skanami zostaje na urządzeniu przez 30 dni. Usunięcie aplikacji wymazuje z urządzenia wszystkie jej dane. Urządzenie, które już się nie synchronizuje, zostawia ostatnią kopię w Twoim iCloud, dopóki nie usuniesz tam danych Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Miejsce na całą karierę',
  'pro.freeTier':
    'Wersja bezpłatna mieści {documents, plural, one {# dokument} few {# dokumenty} many {# dokumentów} other {# dokumentu}} i {contracts, plural, one {# kontrakt} few {# kontrakty} many {# kontraktów} other {# kontraktu}}.',
  'pro.unlimited': 'Dokumenty i kontrakty bez limitu',
  'pro.reminders': 'Tyle przypomnień, ile potrzebujesz',
  'pro.share': 'Wysyłaj CV i wszystkie kopie naraz',
  'pro.trialEnds': 'Kończy się {date}.',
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

  'proReason.documents':
    'Wersja bezpłatna mieści {documents, plural, one {# dokument} few {# dokumenty} many {# dokumentów} other {# dokumentu}}. Z Pro dodasz więcej.',
  'proReason.contracts':
    'Wersja bezpłatna mieści {contracts, plural, one {# kontrakt} few {# kontrakty} many {# kontraktów} other {# kontraktu}}. Z Pro dodasz więcej.',
  'proReason.rulesOfDocument':
    'W wersji bezpłatnej przypomnienie dodasz tylko do dokumentu, który nie ma żadnego.',
  'proReason.defaultRules':
    'Limit domyślnych przypomnień w wersji bezpłatnej to {defaultRules}.',
  'proReason.report':
    'Wersja bezpłatna pokazuje podgląd CV. Z Pro możesz je udostępnić.',
  'proReason.send':
    'Wersja bezpłatna udostępnia dokumenty pojedynczo. Z Pro wyślesz kilka naraz, a także CV.',
  'proReason.sync': 'Synchronizacja z iCloud jest częścią Pro.',

  'proState.none': 'Wersja bezpłatna',
  'proState.trial': 'Trwa bezpłatny okres próbny',
  'proState.active': 'Subskrypcja Pro jest aktywna',
  'proState.expired': 'Subskrypcja Pro wygasła',

  'profile.title': 'Profil',
  'profile.forAgencies': 'Dla agencji crewingowych',
  'profile.forAgenciesNote':
    'Te dane widać na górze Twojego CV w PDF. Nie służą do niczego innego.',
  'profile.badEmail': 'Sprawdź adres. Powinien wyglądać jak name@example.com.',
  'profile.more': 'Zdjęcie i dane do formularzy agencji',
  'profile.photo': 'Zdjęcie',
  'profile.choosePhoto': 'Wybierz zdjęcie',
  'profile.removePhoto': 'Usuń zdjęcie',

  'recordKind.documents': 'Dokumenty',
  'recordKind.reminderRules': 'Przypomnienia',
  'recordKind.contracts': 'Kontrakty',
  'recordKind.attachments': 'Skany i pliki',
  'recordKind.profile': 'Profil i ustawienia',

  'recovery.logbookTitle': 'Nie udało się otworzyć Twoich wpisów',
  'recovery.deviceTitle': 'Nie udało się otworzyć ustawień dla tego urządzenia',
  'recovery.unreadable':
    'Pamięć urządzenia nie odpowiada. Niczego nie zmieniono. Ponów próbę albo uruchom urządzenie ponownie.',
  'recovery.corrupt': 'Zapisane dane są uszkodzone. Niczego nie zmieniono.',
  'recovery.newerVersion':
    'Te dane zapisała nowsza wersja Dittybox. Niczego nie zmieniono. Zaktualizuj aplikację, aby je otworzyć.',
  'recovery.reset': 'Zresetuj te ustawienia',
  'recovery.resetNote':
    'Dokumenty, skany i kontrakty pozostaną nietknięte. Reset wyłącza tylko blokadę aplikacji, synchronizację i aktualizowanie kalendarza.',
  'recovery.retryFailed': 'To nie pomogło. Danych nadal nie da się otworzyć.',
  'recovery.restoreProTitle': 'Trzeba przywrócić Pro',
  'recovery.restorePro':
    'Jeśli masz Pro, informacja o tym przepadła razem z ustawieniami. Wróci, gdy otworzysz Dittybox z dostępem do internetu albo wybierzesz „Przywróć zakupy”.',
  'recovery.leftOut': 'Uszkodzone i pominięte',
  'recovery.openReadable': 'Otwórz to, co ocalało',
  'recovery.afresh': 'Zacznij od nowa',
  'recovery.afreshTitle': 'Zacząć bez żadnych wpisów?',
  'recovery.afreshMessage':
    'Jeśli synchronizacja jest włączona, wpisy wrócą z iCloud. W przeciwnym razie nie będzie ich już w aplikacji.',
  'recovery.keptNote':
    'Niezależnie od wyboru kopia uszkodzonych danych wraz ze skanami zostanie na tym urządzeniu przez {days} dni.',

  'refusedFile.notCopied':
    'Plik jest niedostępny. Najpierw pobierz go na to urządzenie.',
  'refusedFile.notRead':
    'Nie udało się odczytać. Sprawdź, czy na urządzeniu jest wolne miejsce.',
  'refusedFile.otherType': 'To nie PDF ani obraz',
  'refusedFile.damaged': 'Uszkodzony, nie da się go otworzyć',
  'refusedFile.password': 'Wymaga hasła. Zapisz kopię bez hasła i dodaj ją.',
  'refusedFile.tooLarge': 'Ma ponad {megabytes}\u00a0MB',
  'refusedFile.tooManyPages': 'Liczba stron przekracza {pages}',

  'reminders.channel': 'Przypomnienia o końcu ważności',
  'reminders.expires':
    '{days, plural, =0 {Traci ważność dzisiaj, {date}.} one {Traci ważność za # dzień, {date}.} few {Traci ważność za # dni, {date}.} many {Traci ważność za # dni, {date}.} other {Traci ważność za # dnia, {date}.}}',
  'reminders.noticeTitle': 'Otwórz Dittybox',
  'reminders.noticeBody':
    'Jeden z dokumentów wymaga uwagi. Otwórz aplikację, aby go zobaczyć i nadal dostawać przypomnienia.',

  'report.title': 'CV marynarza',
  'report.preview': 'Podgląd',
  'report.asOf': 'Ważność i praktyka według stanu na {date}',
  'report.continued': '{title} (cd.)',
  'report.rankSought': 'Poszukiwane stanowisko: {rank}',
  'report.presentRank': 'Obecne stanowisko',
  'report.availability': 'Gotowość',
  'report.availableNow': 'Od zaraz',
  'report.keyDocuments': 'Najważniejsze dokumenty',
  'report.courses': 'Świadectwa i kursy STCW',
  'report.otherDocuments': 'Inne kursy i dokumenty',
  'report.document': 'Dokument',
  'report.issuer': 'Wydany przez',
  'report.number': 'Numer',
  'report.issued': 'Wydany',
  'report.expires': 'Ważny do',
  'report.status': 'Status',
  'report.total': 'Łączna praktyka pływania: {duration}',
  'report.contractCount':
    '{count, plural, one {# kontrakt} few {# kontrakty} many {# kontraktów} other {# kontraktu}}',
  'report.vesselCount':
    '{count, plural, one {# statek} few {# statki} many {# statków} other {# statku}}',
  'report.vessel': 'Statek',
  'report.formerly': 'ex {names}',
  'report.type': 'Typ',
  'report.flag': 'Bandera',
  'report.grossTonnage': 'GT',
  'report.deadweight': 'DWT',
  'report.engine': 'Silnik główny',
  'report.power': '{value} kW',
  'report.company': 'Armator',
  'report.signOn': 'Od',
  'report.signOff': 'Do',
  'report.days': 'Dni',
  'report.monthsAndDays': '{months} m. {days} d.',
  'report.earlierRanks': 'Wcześniejsze stanowiska',
  'report.currency': 'Waluta',
  'report.nothingYet': 'Nie wpisano jeszcze dokumentów ani praktyki pływania.',

  'reportPreview.title': 'Podgląd',
  'reportPreview.making': 'Tworzenie pliku PDF…',
  'reportPreview.failedTitle': 'Nie udało się utworzyć pliku PDF',
  'reportPreview.failed':
    'Sprawdź, czy na urządzeniu jest wolne miejsce, i spróbuj ponownie.',
  'reportPreview.noSectionsTitle': 'Nie ma nic do wydruku',
  'reportPreview.chooseSections': 'Wybierz sekcje',
  'reportPreview.notShown':
    'PDF został utworzony, ale nie udało się go tu wyświetlić.',
  'reportPreview.summary': 'CV w PDF: {name}. Sekcje: {sections}',
  'reportPreview.previewOnly':
    'To jest podgląd. Z Pro udostępnisz PDF bez znaku wodnego.',

  'reportTab.title': 'Raport',
  'reportTab.firstPage': 'Pierwsza strona Twojego CV',
  'reportTab.notShown':
    'Nie udało się wyświetlić strony. Dotknij, aby otworzyć podgląd.',
  'reportTab.contact': 'Dane osobowe i kontakt',
  'reportTab.contactMissing':
    'Dodaj e-mail lub telefon, aby agencje mogły się z Tobą skontaktować',
  'reportTab.language': 'Język raportu',
  'reportTab.sections': 'Sekcje',
  'reportTab.sectionsNote':
    'Notatki i dokumenty z archiwum nigdy nie trafiają do raportu.',
  'reportTab.joinHitches': 'Łącz rejsy',
  'reportTab.joinHitchesDetail':
    'Kolejne kontrakty na tym samym stanowisku i statku zajmują jeden wiersz',
  'reportTab.send': 'Wyślij dokumenty',
  'reportTab.preview': 'Podgląd PDF',

  'restore.empty': 'Plik jest pusty.',
  'restore.notUtf8':
    'Plik nie jest tekstem UTF-8. Wybierz plik .json w takiej postaci, w jakiej został wyeksportowany z Dittybox.',
  'restore.notJson':
    'To nie jest plik JSON. Wybierz plik .json wyeksportowany z Dittybox.',
  'restore.cutOff':
    'Plik jest niepełny lub uszkodzony. Skopiuj go lub pobierz ponownie.',
  'restore.otherFormat': 'To plik JSON, ale nie kopia zapasowa Dittybox.',
  'restore.newerVersion':
    'Tę kopię utworzyła nowsza wersja Dittybox. Zaktualizuj aplikację i spróbuj ponownie.',
  'restore.badValue': 'W pliku brakuje wartości lub jest ona błędna: {place}',
  'restore.tooMuchData':
    'Plik zawiera o wiele więcej wpisów, niż mieści Dittybox.',
  'restore.fileTooLarge':
    'Jeden ze skanów w pliku ma ponad {megabytes}\u00a0MB.',
  'restore.title': 'Import kopii',
  'restore.introTitle': 'Wybierz plik kopii zapasowej',
  'restore.intro':
    'Dittybox sprawdzi cały plik i pokaże, co zawiera. Nic się nie zmieni, dopóki nie potwierdzisz.',
  'restore.chooseFile': 'Wybierz plik',
  'restore.checking': 'Sprawdzanie pliku…',
  'restore.restoring': 'Przywracanie…',
  'restore.invalid': 'Nieprawidłowa kopia zapasowa',
  'restore.updateTitle': 'Najpierw zaktualizuj Dittybox',
  'restore.failed': 'Nie przywrócono kopii zapasowej',
  'restore.madeOn': 'Kopia z {date}',
  'restore.owner': 'Imię i nazwisko',
  'restore.deletedHere': 'Usunięte po utworzeniu tej kopii',
  'restore.deletedHereNote': 'Zaznacz te, które opcja „Scal” ma przywrócić.',
  'restore.profileWillChange':
    'Opcja „Scal” pobierze też {count, plural, one {# nowszą wartość} few {# nowsze wartości} many {# nowszych wartości} other {# nowszej wartości}} z profilu i ustawień w kopii.',
  'restore.merge': 'Scal',
  'restore.mergeNote':
    'Dodaje to, czego tu brakuje. Jeśli wpis jest w obu miejscach, zostaje nowszy.',
  'restore.mergeTitle': 'Scalić i usunąć?',
  'restore.mergeMessage':
    'Według tej kopii część Twoich wpisów została później usunięta. Scalenie usunie je także tutaj.\n\n{removed}',
  'restore.replace': 'Zastąp wszystko',
  'restore.replaceNote': 'Na tym urządzeniu będzie dokładnie to, co w kopii.',
  'restore.replaceTitle': 'Zastąpić wszystko?',
  'restore.replaceMessage':
    'Wpisy z tego urządzenia, których nie ma w kopii, zostaną utracone.',
  'restore.replaceSyncedMessage':
    'Synchronizacja jest włączona, więc wpisy zostaną zastąpione także na pozostałych urządzeniach. To, czego nie ma w kopii, przepadnie na każdym z nich.',
  'restore.replacePausedMessage':
    'To, czego nie ma w kopii, przepadnie. Synchronizacja jest wstrzymana. Gdy zostanie wznowiona, wpisy zostaną zastąpione także na pozostałych urządzeniach.',

  'restoreResult.title': 'Import kopii',
  'restoreResult.restored': 'Przywrócono kopię zapasową',
  'restoreResult.added': 'Dodano',
  'restoreResult.updated': 'Zaktualizowano',
  'restoreResult.skipped': 'Pominięto',
  'restoreResult.removed': 'Usunięto',
  'restoreResult.skippedNote':
    'Wpis jest pomijany, gdy na tym urządzeniu jest jego taka sama lub nowsza wersja albo gdy później go tu usunięto.',
  'restoreResult.calendar':
    'W Twoim kalendarzu były daty ważności. Dittybox znów potrzebuje dostępu, aby je aktualizować.',
  'restoreResult.done': 'Gotowe',

  'rules.daysBefore':
    '{days, plural, =0 {W ostatnim dniu} one {# dzień wcześniej} few {# dni wcześniej} many {# dni wcześniej} other {# dnia wcześniej}}',
  'rules.remove': 'Usuń przypomnienie: {rule}',
  'rules.change': 'Zmień przypomnienie: {rule}',
  'rules.passed':
    '{count, plural, one {# przypomnienie minęło} few {# przypomnienia minęły} many {# przypomnień minęło} other {# przypomnienia minęło}}',
  'rules.removeTitle': 'Usunąć to przypomnienie?',
  'rules.removeMessage':
    'Ponowne dodanie będzie wymagać Pro. Zamiast tego możesz zmienić liczbę dni.',
  'rules.removeConfirm': 'Usuń',
  'rules.notificationsOff':
    'Powiadomienia są wyłączone, więc przypomnienia nie dotrą.',
  'rules.turnOn': 'Włącz',
  'rules.failed':
    'Nie udało się ustawić części przypomnień. Dittybox ponawia próbę przy każdym otwarciu.',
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
  'scan.addPage': 'Dodaj stronę',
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
  'seaTime.daysLeft':
    '{days, plural, =0 {Ostatni dzień na burcie} one {Jeszcze # dzień} few {Jeszcze # dni} many {Jeszcze # dni} other {Jeszcze # dnia}}',
  'seaTime.dayOnBoard': '{day, number}. dzień na burcie',
  'seaTime.joiningIn':
    'Zamustrowanie za {days, plural, one {# dzień} few {# dni} many {# dni} other {# dnia}}',
  'seaTime.estimated': 'Zarobki są szacowane na podstawie dni na morzu.',
  'seaTime.chooseGoal': 'Wybierz dyplom jako cel',
  'seaTime.importSheet': 'Importuj z arkusza',
  'seaTime.shareSheet': 'Udostępnij jako arkusz',
  'seaTime.wagesTitle': 'Dołączyć zarobki?',
  'seaTime.wagesMessage':
    'Arkusz zawiera każdy kontrakt ze szczegółami i Twoimi notatkami.',
  'seaTime.withWages': 'Z zarobkami',
  'seaTime.withoutWages': 'Bez zarobków',

  'section.summary': 'Doświadczenie',
  'section.documents': 'Świadectwa i dokumenty',
  'section.timeline': 'Oś czasu statków',
  'section.seaService': 'Praktyka pływania',
  'section.earnings': 'Zarobki',
  'section.personal': 'Dane osobowe',

  'send.title': 'Wyślij dokumenty',
  'send.withCv': 'Dołącz CV',
  'send.combined': 'Jeden wspólny PDF',
  'send.combinedDetail': 'Zamiast osobnego PDF-u dla każdego dokumentu',
  'send.slowLink': 'Mniejsze, na wolne łącze',
  'send.slowLinkDetail':
    'W miarę możliwości do {slowLink}\u00a0MB zamiast {email}\u00a0MB dla e-maila',
  'send.evidence': 'Potwierdzenia kontraktów',
  'send.archived': 'W archiwum',
  'send.tickAll': 'Wszystkie: {group}',
  'send.withoutFiles':
    'Na liście nie ma {count, plural, one {# dokumentu} few {# dokumentów} many {# dokumentów} other {# dokumentu}} bez skanu lub pliku.',
  'send.prepare': 'Przygotuj ({count, number})',
  'send.nothingTicked': 'Zaznacz co najmniej jeden dokument albo dołącz CV.',
  'send.preparing': 'Tworzenie plików PDF…',
  'send.back': 'Zmień wybór',
  'send.files': 'Pliki ({count, number})',
  'send.total': 'Łączny rozmiar',
  'send.megabytes': '{size}\u00a0MB',
  'send.tooLarge': 'To nie mieści się w {megabytes}\u00a0MB. Największe są:',
  'send.incomplete':
    'Pliki uszkodzone lub nieobecne na tym urządzeniu pominięto w dokumentach:',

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
  'settings.damaged':
    'Wpisy innego urządzenia w iCloud są uszkodzone. Otwórz na nim Dittybox, aby je naprawić.',
  'settings.unexpected':
    'Błąd synchronizacji w Dittybox. Twoje zmiany są zapisane na tym urządzeniu, a aplikacja spróbuje ponownie.',
  'settings.deviceFull':
    'Na tym urządzeniu brakuje miejsca na zmiany z iCloud.',
  'settings.backup': 'Kopia zapasowa',
  'settings.backupNote':
    'Jeden plik ze wszystkimi wpisami i skanami. Przechowuj kopię poza tym urządzeniem.',
  'settings.export': 'Eksportuj kopię',
  'settings.lastBackup': 'Ostatnia kopia: {date}',
  'settings.noBackup': 'Nie ma jeszcze kopii',
  'settings.import': 'Importuj kopię',
  'settings.version': 'Wersja {version}',

  'sheetError.tooLarge':
    'Plik ma ponad {megabytes}\u00a0MB. Skopiuj praktykę pływania do osobnego pliku.',
  'sheetError.tooManyRows':
    'Liczba wierszy przekracza {rows, number}. Skopiuj praktykę pływania do osobnego pliku.',
  'sheetError.oldCodePage':
    'Plik ma stare kodowanie, więc nie da się ustalić jego liter. Otwórz go w arkuszu kalkulacyjnym i zapisz jako „CSV UTF-8” lub .xlsx.',
  'sheetError.password':
    'Plik wymaga hasła. Zapisz kopię bez hasła i wybierz ją.',
  'sheetError.unreadable':
    'Plik jest uszkodzony albo nie jest arkuszem. Wybierz plik .xlsx, .xls, .ods, .csv lub .txt.',
  'sheetError.empty': 'Nie ma tu żadnych wierszy.',

  'sheetProblem.missing': 'Brak wartości.',
  'sheetProblem.notADate': 'To nie jest pełna data.',
  'sheetProblem.impossibleYear': 'Rok jest na pewno błędny.',
  'sheetProblem.beforeSignOn': 'Data wypada przed zamustrowaniem.',
  'sheetProblem.notANumber': 'To nie jest liczba.',
  'sheetProblem.ambiguous': 'Wartość jest niejednoznaczna.',
  'sheetProblem.notRecognised': 'Nie rozpoznano wartości.',
  'sheetProblem.secondPay':
    'Wynagrodzenie za ten kontrakt podaje inna kolumna.',

  'statement.fileName': 'Zarobki {year}',
  'statement.vessel': 'Statek',
  'statement.imo': 'IMO',
  'statement.flag': 'Bandera',
  'statement.from': 'Od',
  'statement.to': 'Do',
  'statement.days': 'Dni',
  'statement.basis': 'Podstawa',
  'statement.estimate': 'Szacunek',
  'statement.actual': 'Kwota faktyczna',
  'statement.sharedDays': 'Dni wspólne dla dwóch kontraktów',
  'statement.totalDays': 'Dni na morzu łącznie',
  'statement.total': 'Razem',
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
  'terms.rankSought': 'Poszukiwane stanowisko',
  'terms.placeOfBirth': 'Miejsce urodzenia',
  'terms.address': 'Adres',
  'terms.nextOfKin': 'Najbliższy krewny',
  'terms.education': 'Wykształcenie',
  'terms.spokenLanguages': 'Języki',
  'terms.height': 'Wzrost',
  'terms.weight': 'Waga',
  'terms.coverallSize': 'Rozmiar kombinezonu',
  'terms.shoeSize': 'Rozmiar buta',
  'terms.years': '{years} roku',
  'terms.withCompany': 'U armatora',
  'terms.inRank': 'Na stanowisku',
  'terms.onType': 'Na tym typie statku',
  'terms.onTankers': 'Na zbiornikowcach łącznie',
  'terms.totalSeaTime': 'Łączna praktyka pływania',
  'terms.noSections':
    'Wszystkie sekcje CV są wyłączone. Włącz co najmniej jedną na karcie „Raport”.',
  'terms.byRank': 'Według stanowiska',
  'terms.byVesselType': 'Według typu statku',
  'terms.notStated': 'Nie podano',
  'terms.onBoard': 'Na burcie',
  'terms.planned': 'Planowany',
  'terms.earned': 'Zarobione',
  'terms.paid': 'Wypłacone',
  'terms.unpaid': 'Niewypłacone',
  'terms.earningsFormula':
    'Szacunek: stawka miesięczna × dni na morzu ÷ 30 albo stawka dzienna × dni na morzu. Faktyczna suma rozkłada się na dni kontraktu. Waluty nigdy nie są przeliczane.',

  'title.medical': 'Morskie świadectwo zdrowia I/9',
  'title.vaccination': 'Międzynarodowe świadectwo szczepień',
  'title.drugTest': 'Test na narkotyki i alkohol',
  'title.passport': 'Paszport',
  'title.identityCard': 'Dowód osobisty',
  'title.residencePermit': 'Karta pobytu',
  'title.visa': 'Wiza',
  'title.crewVisa': 'Wiza USA C1/D',
  'title.schengenVisa': 'Wiza Schengen',
  'title.australianVisa': 'Australijska wiza marynarska (MCV)',
  'title.visitorVisa': 'Wiza USA B1/B2',
  'title.seamansBook': 'Książeczka żeglarska',
  'title.identity': 'Dokument tożsamości marynarza',
  'title.cook': 'Świadectwo kucharza okrętowego',
  'title.agreement': 'Marynarska umowa o pracę',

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
